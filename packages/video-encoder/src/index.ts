import { NitroModules } from 'react-native-nitro-modules';
import type { StreamEncoder } from './StreamEncoder.nitro';

export type { EncodedPacket, EncoderSettings, StreamEncoder } from './StreamEncoder.nitro';

export function createStreamEncoder(): StreamEncoder {
  return NitroModules.createHybridObject<StreamEncoder>('StreamEncoder');
}
