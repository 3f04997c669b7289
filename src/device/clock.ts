export interface Clock {
  /** Returns the phone's time in milliseconds since the Unix epoch. It can differ from the server's time. */
  now(): number;
}
