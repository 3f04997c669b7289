export interface KeepAwake {
  /** Keeps the screen on until every returned release function has been called. */
  acquire(): () => void;
}
