import {SWEEP_PRE_ROLL_SECONDS} from '../../config/audio';
import {CLIPPING, SPECTRUM} from '../../config/audioAnalysis';
import {createFramer} from './framing';
import {
  createSpectrumTransform,
  getFrameLength,
  getRangePower,
} from './spectrum';
import type {Spectrum} from './spectrum';
import {isInRange} from './sweep';
import type {Range} from './types';

export interface SweepFrame {
  /** The frame's centre, from the sweep's nominal start. */
  timeSeconds: number;
  spectrum: Spectrum;
  broadbandPower: number;
  isClipped: boolean;
}

function isFrameNeeded(timeSeconds: number, frameIndex: number): boolean {
  return timeSeconds < 0
    ? frameIndex % 2 === 0
    : isInRange(timeSeconds, SPECTRUM.sweepRangeSeconds);
}

function isFrameClipped(samples: Float32Array): boolean {
  const {amplitude, sampleStride, minSamplesPerFrame} = CLIPPING;
  let clippedCount = 0;
  for (let index = 0; index < samples.length; index += sampleStride) {
    if (samples[index] > amplitude || samples[index] < -amplitude) {
      clippedCount++;
    }
  }
  return clippedCount >= minSamplesPerFrame;
}

/**
 * Returns a function that takes PCM chunks and reports the frames that grading
 * needs, in time order. A frame with a NaN or infinite sample is omitted.
 */
export function createSweepFrameReader(
  sampleRateHz: number,
  onFrame: (frame: SweepFrame) => void,
): (chunk: Float32Array) => void {
  const frameLength = getFrameLength(sampleRateHz);
  const transformFrame = createSpectrumTransform(sampleRateHz);

  return createFramer(frameLength, (samples, frameIndex) => {
    const timeSeconds =
      ((frameIndex + 0.5) * frameLength) / sampleRateHz -
      SWEEP_PRE_ROLL_SECONDS;
    if (!isFrameNeeded(timeSeconds, frameIndex)) {
      return;
    }
    const spectrum = transformFrame(samples);
    const broadbandPower = getRangePower(spectrum, SPECTRUM.rangeHz);
    if (Number.isFinite(broadbandPower)) {
      const isClipped = isFrameClipped(samples);
      onFrame({timeSeconds, spectrum, broadbandPower, isClipped});
    }
  });
}

export function selectFrames(
  frames: readonly SweepFrame[],
  [startSeconds, endSeconds]: Range,
): SweepFrame[] {
  return frames.filter(
    ({timeSeconds}) => timeSeconds >= startSeconds && timeSeconds <= endSeconds,
  );
}

/** Returns `frames` with `timeSeconds` measured from the sweep's audible start. */
export function alignFrames(
  frames: readonly SweepFrame[],
  latencySeconds: number,
): SweepFrame[] {
  return frames.map(frame => ({
    ...frame,
    timeSeconds: frame.timeSeconds - latencySeconds,
  }));
}
