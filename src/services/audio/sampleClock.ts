import {AUDIO_CAPTURE} from '../../config/audio';

interface SampleClock {
  addChunk(sampleCount: number, sampleRateHz: number, nowMs: number): void;
  getRecordedSeconds(): number;
  /** True when the last chunk was late, or samples before it were lost. */
  isBehind(): boolean;
}

/**
 * Compares the received samples with the elapsed time, because Android drops
 * blocks without reporting it. A busy thread also delays chunks, but that lag
 * disappears when the backlog is delivered; the lag of a loss remains.
 */
export function createSampleClock(): SampleClock {
  let totalSampleCount = 0;
  let recordedSeconds = 0;
  let lagMs = 0;
  let minLagMs = Infinity;

  return {
    addChunk(sampleCount, sampleRateHz, nowMs) {
      totalSampleCount += sampleCount;
      recordedSeconds = totalSampleCount / sampleRateHz;
      lagMs = nowMs - 1000 * recordedSeconds;
      minLagMs = Math.min(minLagMs, lagMs);
    },
    getRecordedSeconds: () => recordedSeconds,
    isBehind: () => lagMs - minLagMs > AUDIO_CAPTURE.maxSampleLossMs,
  };
}
