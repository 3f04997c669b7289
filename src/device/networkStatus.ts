/** The operating system's view of connectivity. It is a hint: a request can succeed while it reports offline. */
export interface NetworkStatus {
  /** Calls `listener` with the current status and with every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
