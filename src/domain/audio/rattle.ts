import {RATTLE} from '../../config/audioAnalysis';
import {calculateMedian} from '../math/statistics';
import {convertPowerToDb} from './decibels';
import {getRangePower, getTonePower} from './spectrum';
import type {Spectrum} from './spectrum';
import {getSweepFrequency, getSweepTimeRange, isInRange} from './sweep';
import {selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';

/** `masked`: none was detected, but the noise could hide one within `RATTLE.maxDepthDb`. */
export type RattleStatus = 'present' | 'masked' | 'absent';

interface BuzzMeasurement {
  coherence: number;
  /** The tone's level above that of `RATTLE.buzzRangeHz`, noise included. */
  depthDb: number;
}

/**
 * Noise whose amplitude is modulated at `modulationHz` has a constant phase
 * difference between bins that are `modulationHz` apart. Returns the Rayleigh
 * statistic of those differences, which is about 1 for unmodulated noise.
 */
function measureCoherence(
  {binWidthHz, complexBins}: Spectrum,
  modulationHz: number,
): number {
  const binOffset = Math.round(modulationHz / binWidthHz);
  const [startBin, endBin] = RATTLE.coherenceRangeHz.map(frequencyHz =>
    Math.min(Math.round(frequencyHz / binWidthHz), complexBins.length / 2),
  );
  let realSum = 0;
  let imaginarySum = 0;
  let pairCount = 0;
  for (let bin = startBin; bin + binOffset < endBin; bin++) {
    const lowReal = complexBins[2 * bin];
    const lowImaginary = complexBins[2 * bin + 1];
    const highReal = complexBins[2 * (bin + binOffset)];
    const highImaginary = complexBins[2 * (bin + binOffset) + 1];
    const real = lowReal * highReal + lowImaginary * highImaginary;
    const imaginary = lowReal * highImaginary - lowImaginary * highReal;
    // Unit magnitudes stop the few loud bins of clatter from dominating the sum.
    const magnitude = Math.sqrt(real * real + imaginary * imaginary);
    if (magnitude > 0) {
      realSum += real / magnitude;
      imaginarySum += imaginary / magnitude;
      pairCount++;
    }
  }
  return (realSum ** 2 + imaginarySum ** 2) / Math.max(pairCount, 1);
}

function measureBuzz({spectrum, timeSeconds}: SweepFrame): BuzzMeasurement {
  const toneHz = getSweepFrequency(timeSeconds);
  return {
    coherence: measureCoherence(spectrum, toneHz),
    depthDb:
      convertPowerToDb(getTonePower(spectrum, toneHz, 0)) -
      convertPowerToDb(getRangePower(spectrum, RATTLE.buzzRangeHz)),
  };
}

/** Returns the median measurement of each of `RATTLE.excitationRangesHz`. */
function measureExcitationRanges(
  alignedFrames: readonly SweepFrame[],
): BuzzMeasurement[] {
  const rangesSeconds = RATTLE.excitationRangesHz.map(getSweepTimeRange);
  const edgesSeconds = rangesSeconds.flat();
  const frames = selectFrames(alignedFrames, [
    Math.min(...edgesSeconds),
    Math.max(...edgesSeconds),
  ]);
  const measurements = frames.map(measureBuzz);
  return rangesSeconds.map(rangeSeconds => {
    const selected = measurements.filter((_, index) =>
      isInRange(frames[index].timeSeconds, rangeSeconds),
    );
    return {
      coherence: calculateMedian(selected.map(buzz => buzz.coherence)),
      depthDb: calculateMedian(selected.map(buzz => buzz.depthDb)),
    };
  });
}

/**
 * A loose part strikes once per cycle of a low tone, so its high-frequency
 * noise is modulated at the tone's frequency. Room noise is not.
 */
export function detectRattle(
  alignedFrames: readonly SweepFrame[],
): RattleStatus {
  const {minCoherence, maxDepthDb, detectableBelowNoiseDb} = RATTLE;
  const measurements = measureExcitationRanges(alignedFrames);
  const isPresent = measurements.some(
    ({coherence, depthDb}) => coherence > minCoherence && depthDb < maxDepthDb,
  );
  if (isPresent) {
    return 'present';
  }
  const isMasked = measurements.some(
    ({depthDb}) => depthDb + detectableBelowNoiseDb < maxDepthDb,
  );
  return isMasked ? 'masked' : 'absent';
}
