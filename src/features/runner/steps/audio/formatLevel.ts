import {roundLevel} from '../../../../domain/audio';

/** Formats a level above the noise floor, without its unit: `+27`. */
export function formatLevel(levelDb: number): string {
  return `+${roundLevel(levelDb)}`;
}

/** Rounds up, so that a floor above the limit is never shown as meeting it. */
export function formatNoiseFloor(levelDbfs: number): string {
  return `${Math.ceil(levelDbfs)} dBFS`.replace('-', '−');
}
