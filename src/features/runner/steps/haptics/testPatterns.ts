import type {HapticPattern} from '../../../../services/device/haptics';

export interface TestPattern {
  key: HapticPattern;
  label: string;
  /** The drawn strength over time, each value from 0 to 1. */
  envelope: readonly number[];
}

/** In playback order. */
export const TEST_PATTERNS: readonly TestPattern[] = [
  {
    key: 'light',
    label: 'Light',
    envelope: [0, 0, 0, 0.15, 0.45, 0.15, 0, 0, 0],
  },
  {
    key: 'heavy',
    label: 'Strong',
    envelope: [0, 0, 0.2, 0.6, 1, 0.6, 0.2, 0, 0],
  },
  {
    key: 'success',
    label: 'Double',
    envelope: [0, 0.25, 0.7, 0.25, 0, 0.35, 0.9, 0.35, 0],
  },
  {
    key: 'buzz',
    label: 'Buzz',
    envelope: [0.5, 0.85, 0.7, 0.85, 0.7, 0.85, 0.7, 0.85, 0.5],
  },
];
