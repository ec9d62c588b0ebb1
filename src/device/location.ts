import type {Unsubscribe} from './system';

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

export type LocationFailure = 'denied' | 'approximate' | 'disabled' | 'timeout';

export type LocationResult =
  | {position: Position; failure?: undefined}
  | {position?: undefined; failure: LocationFailure};

/** Neither method prompts for the permission. */
export interface LocationProvider {
  /** Never returns a cached position. */
  getCurrentPosition(): Promise<LocationResult>;
  watchPosition(listener: (result: LocationResult) => void): Unsubscribe;
}
