export interface ErrorReporter {
  captureError(error: unknown): void;
}
