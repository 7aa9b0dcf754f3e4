/** Levels are in decibels. 0 dBFS is an RMS amplitude of 1.0. */

export const SWEEP = {
  startFrequencyHz: 20,
  endFrequencyHz: 20_000,
  durationSeconds: 10,
  /** Peak amplitude, 6 dB below full scale. */
  amplitude: 0.5,
} as const;

/** The silence that is recorded before the sweep and the tail after it. */
export const SWEEP_PRE_ROLL_SECONDS = 1;
export const SWEEP_TAIL_SECONDS = 0.5;

export const SPEAKER_BAND_COUNT = 16;
export const SPEAKER_MIN_FREQUENCY_HZ = 200;
export const SPEAKER_MAX_FREQUENCY_HZ = 8000;

/** Band `i` spans edges `i` to `i + 1`. The spacing is logarithmic. */
export const SPEAKER_BAND_EDGES_HZ: readonly number[] = Array.from(
  {length: SPEAKER_BAND_COUNT + 1},
  (_, index) =>
    SPEAKER_MIN_FREQUENCY_HZ *
    (SPEAKER_MAX_FREQUENCY_HZ / SPEAKER_MIN_FREQUENCY_HZ) **
      (index / SPEAKER_BAND_COUNT),
);

/** Thresholds for the mean band level above the noise floor. */
export const SPEAKER_PASS_DB = 20;
export const SPEAKER_WARN_DB = 10;

export const MICROPHONE_DURATION_SECONDS = 3;
export const MICROPHONE_FLOOR_SECONDS = 0.5;
/** Threshold for the peak level above the noise floor. */
export const MICROPHONE_PASS_DB = 15;

/** A noise floor above this level makes a measurement inconclusive. */
export const MAX_NOISE_FLOOR_DBFS = -30;

export const AUDIO_CAPTURE = {
  chunkDurationSeconds: 0.1,
  /** Lowest system volume, from 0 to 1, at which the speaker is graded. */
  minVolume: 0.5,
  /** Longest wait for the recorder to start or to deliver the next chunk. */
  chunkTimeoutMs: 4000,
  /** A loss of 100 ms can change a speaker grade; a loss of 20 ms does not. */
  maxSampleLossMs: 80,
  /** Extra recording time in which late chunks can prove that none was lost. */
  catchUpSeconds: 1.5,
} as const;
