import type {LocationFix} from '../../domain/sensors/types';

export interface LocationObserver {
  onFix(fix: LocationFix): void;
  /** Location is off for the phone or the app, at the start or during the watch. */
  onDisabled(): void;
}

export interface LocationProvider {
  /**
   * Starts high-accuracy updates and returns the function that stops them.
   * Requires the precise location permission, and has no timeout.
   */
  watchFixes(observer: LocationObserver): () => void;
}
