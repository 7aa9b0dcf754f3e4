import type {HapticPattern, Haptics} from '../../src/services/device/haptics';

export interface FakeHaptics extends Haptics {
  /** Every call, in order. */
  readonly calls: (HapticPattern | 'feedback' | 'cancel')[];
}

export function createFakeHaptics(): FakeHaptics {
  const calls: FakeHaptics['calls'] = [];
  return {
    calls,
    playFeedback: () => void calls.push('feedback'),
    playPattern: pattern => void calls.push(pattern),
    cancelPattern: () => void calls.push('cancel'),
  };
}
