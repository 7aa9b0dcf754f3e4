/** Parameters of the graders in src/domain/audio. docs/audio.md explains them. */

export const MIN_SAMPLE_RATE_HZ = 8000;
/** Variance below this level is digital silence or a constant offset. */
export const SILENCE_DBFS = -140;

export const SPECTRUM = {
  /** Rounded to a power of two: 2048 samples at 44.1 and 48 kHz, 512 at 16. */
  frameDurationSeconds: 0.043,
  /** The range of the broadband level. It excludes the DC offset. */
  rangeHz: [80, 8600],
  /** Higher bands are inside the recorder's anti-aliasing filter. */
  maxBandToSampleRateRatio: 0.45,
  /** The frames that are transformed, from the sweep's nominal start. */
  sweepRangeSeconds: [2.45, 9.95],
  /** Share of the frames in the graded range that must contain a signal. */
  minUsableFrameRatio: 0.9,
} as const;

export const SWEEP_SEARCH = {
  /** Under 1 s wide: the second harmonic resembles the sweep 1.003 s earlier. */
  latencyRangeSeconds: [-0.05, 0.9],
  minFrequencyHz: 350,
  clusterWidthSeconds: 0.03,
  minPresenceRatio: 0.3,
  defaultLatencySeconds: 0.25,
  /** Tried for the live chart while the sweep is not located. */
  liveLatenciesSeconds: [0.08, 0.25, 0.42],
} as const;

export const BAND_NOISE = {
  /** From the time at which the sweep enters the band. */
  beforeRangeSeconds: [-0.65, -0.35],
  /** From the time at which the sweep leaves the band. */
  afterRangeSeconds: [0.4, 1],
  quantile: 0.6,
  /** -100 dBFS per 8 kHz, as power per hertz. */
  minDensity: 1e-10 / 8000,
} as const;

export const TONE_WINDOW = {halfWidthRatio: 0.03, minHalfWidthBins: 2} as const;

export const SPEAKER_NOISE = {
  /** Phone speakers produce little sound before this time (160 Hz). */
  quietUntilSeconds: 3,
  maxRiseOverPreRollDb: 10,
} as const;

export const CLIPPING = {
  amplitude: 0.985,
  sampleStride: 7,
  minSamplesPerFrame: 3,
  maxFrameRatio: 0.1,
} as const;

export const MUFFLING = {
  midRangeHz: [800, 1600],
  highRangeHz: [3200, 8000],
  maxDropDb: 25,
} as const;

export const DISTORTION = {
  /**
   * A speaker attenuates lower fundamentals more than their harmonics. Each range
   * is checked separately, because a dip in the response can hide the harmonics of one.
   */
  fundamentalRangesHz: [
    [800, 1100],
    [1100, 1500],
    [1500, 2000],
  ],
  harmonics: [2, 3],
  /** The gap below each harmonic, in multiples of the fundamental. */
  noiseGap: [-0.65, -0.35],
  maxRatio: 0.1,
} as const;

export const RATTLE = {
  /** A loose part can resonate in only one of these overlapping ranges. */
  excitationRangesHz: [
    [320, 480],
    [400, 600],
    [500, 750],
    [600, 900],
    [700, 1050],
  ],
  /** Starts above the third harmonic of the highest tone. */
  coherenceRangeHz: [3200, 8000],
  /** Room noise gives a median of up to about 4. */
  minCoherence: 6,
  buzzRangeHz: [4800, 7000],
  /** A buzz further below the tone than this is not a fault. */
  maxDepthDb: 35,
  /** A buzz this far below the noise in `buzzRangeHz` is still detected. */
  detectableBelowNoiseDb: 2,
} as const;

export const BUZZ_RISE = {
  /** The fifth harmonic of a higher tone is inside `RATTLE.buzzRangeHz`. */
  excitationRangesHz: [
    [320, 480],
    [400, 600],
    [500, 750],
    [600, 900],
    [700, 950],
  ],
  toneRangeHz: [500, 1000],
  /** Low, so that clatter in a few frames of a range is not a buzz. */
  buzzQuantile: 0.3,
  /** The sweep has left `RATTLE.buzzRangeHz` by this time. */
  quietAfterSeconds: 8.8,
  /** Low, because the room still reverberates at that time. */
  afterQuantile: 0.3,
  /** The required rise is `minRiseDb` plus the noise's spread, up to `maxRiseDb`. */
  minRiseDb: 2,
  maxRiseDb: 10,
  spreadQuantiles: [0.1, 0.9],
} as const;

export const MICROPHONE_ANALYSIS = {
  blockSeconds: 0.005,
  /** A running median of 25 ms rejects electrical clicks. */
  medianBlockCount: 5,
  /** Limits that median when a burst of clicks fills most of its blocks. */
  maxMedianOverMinDb: 10,
  minUsableSeconds: 1,
  minFloorDbfs: -90,
  /** A first 0.5 s this far above the quietest 0.5 s contains speech. */
  earlySpeechMarginDb: 6,
  /** The interval between the 0.5 s windows that are compared. */
  floorStepSeconds: 0.1,
  earlySpeechPeakStartSeconds: 0.3,
  /** The levels of the pauses and the syllables of continuous speech. */
  speechRangeQuantiles: [0.05, 0.95],
  waveformBarSeconds: 0.05,
} as const;
