export interface RandomSource {
  /** Returns a version 4 UUID. */
  createUuid(): string;
}
