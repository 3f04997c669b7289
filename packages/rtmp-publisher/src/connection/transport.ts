export interface TransportEndpoint {
  host: string;
  port: number;
  /** When true, the transport must send `host` as SNI and verify the certificate against it. */
  useTls: boolean;
}

/** A transport never calls its listener from within `ConnectTransport`. */
export interface TransportListener {
  onOpen(): void;
  onData(bytes: Uint8Array): void;
  onClose(reason: string): void;
}

export interface Transport {
  /** Calls `onWritten` once the operating system has accepted `bytes`. A failed write calls `onClose` instead. */
  write(bytes: Uint8Array, onWritten?: () => void): void;
  close(): void;
}

export type ConnectTransport = (endpoint: TransportEndpoint, listener: TransportListener) => Transport;
