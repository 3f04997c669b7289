export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Location {
  /** Requires the `location` permission. Rejects when no position is available. */
  getCoarsePosition(): Promise<Coordinates>;
}
