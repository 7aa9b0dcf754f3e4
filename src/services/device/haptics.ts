/** `buzz` is the plain vibration motor, which also runs where haptics are off. */
export type HapticPattern = 'light' | 'heavy' | 'success' | 'error' | 'buzz';

export interface Haptics {
  /** A light tap that accompanies a result. It respects the system settings. */
  playFeedback(): void;
  /** Plays `pattern` as a test stimulus, in silent mode too. */
  playPattern(pattern: HapticPattern): void;
  cancelPattern(): void;
}
