export interface ShareContent {
  title?: string;
  message?: string;
  /** A web address, or the data URI of an image. */
  url?: string;
}

export interface Share {
  /** Opens the system share sheet. Cancelling it is not an error. */
  open(content: ShareContent): Promise<void>;
}
