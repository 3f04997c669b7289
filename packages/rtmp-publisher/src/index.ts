export type { ConnectTransport, Transport, TransportEndpoint, TransportListener } from './connection/transport';
export type { AudioPacket, MediaPacket, MediaSettings, NalFormat, VideoPacket } from './media';
export { RtmpError, type RtmpErrorCode } from './RtmpError';
export { RtmpPublisher } from './RtmpPublisher';
export type { PublisherListener, PublisherOptions, PublisherState, PublisherStatistics } from './publisherTypes';
