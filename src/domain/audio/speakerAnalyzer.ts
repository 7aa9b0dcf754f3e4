import {SPEAKER_PASS_DB, SPEAKER_WARN_DB} from '../../config/audio';
import {BAND_NOISE, SWEEP_SEARCH} from '../../config/audioAnalysis';
import {getBandRanges, measureBand} from './bandLevels';
import {assertSampleRate} from './framing';
import {
  hasSignal,
  isRecordingComplete,
  isRoomTooNoisy,
} from './speakerConditions';
import {detectFindings} from './speakerFindings';
import {calculateMean} from '../math/statistics';
import {getSweepTime} from './sweep';
import {alignFrames, createSweepFrameReader, selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';
import {createSweepLocator} from './sweepLocator';
import type {SpeakerGrade} from './types';

interface SpeakerAnalyzer {
  /** Takes 1 s of silence, the sweep and a tail, in chunks of any length. */
  appendSamples(chunk: Float32Array): void;
  /** Provisional levels of the bands that the sweep has passed so far. */
  getLiveBandLevels(): readonly number[];
  getGrade(): SpeakerGrade;
}

const RESULTS: Record<SpeakerGrade['reason'], SpeakerGrade['result']> = {
  loud: 'pass',
  weak: 'warn',
  tooNoisy: 'warn',
  noSignal: 'warn',
  incomplete: 'warn',
  tooQuiet: 'fail',
  noSweep: 'fail',
};

function getReason(
  isSweepPresent: boolean,
  levelDb: number,
  isTooNoisy: boolean,
): SpeakerGrade['reason'] {
  if (isSweepPresent && levelDb >= SPEAKER_PASS_DB) {
    return 'loud';
  }
  if (isTooNoisy) {
    return 'tooNoisy';
  }
  if (!isSweepPresent) {
    return 'noSweep';
  }
  return levelDb >= SPEAKER_WARN_DB ? 'weak' : 'tooQuiet';
}

/** Frames are transformed as they arrive, so little work remains at the end. */
export function createSpeakerAnalyzer(sampleRateHz: number): SpeakerAnalyzer {
  assertSampleRate(sampleRateHz);
  const bandRanges = getBandRanges(sampleRateHz);
  const locator = createSweepLocator(Math.max(...bandRanges.flat()));
  const frames: SweepFrame[] = [];
  let liveLevelsDb: readonly number[] = [];

  const appendSamples = createSweepFrameReader(sampleRateHz, frame => {
    frames.push(frame);
    locator.addFrame(frame);
  });

  function getLiveBandLevels(): readonly number[] {
    const {isPresent, latencySeconds} = locator.getLocation();
    const sweepSeconds = (frames.at(-1)?.timeSeconds ?? 0) - latencySeconds;
    // The sweep is located only above 350 Hz. Until then, the best fit is shown.
    const latencies = isPresent
      ? [latencySeconds]
      : SWEEP_SEARCH.liveLatenciesSeconds;
    for (const rangeHz of bandRanges.slice(liveLevelsDb.length)) {
      if (getSweepTime(rangeHz[1]) > sweepSeconds) {
        break;
      }
      const startSeconds =
        getSweepTime(rangeHz[0]) + BAND_NOISE.beforeRangeSeconds[0];
      const levelsDb = latencies.map(latency => {
        const bandFrames = selectFrames(frames, [
          startSeconds + latency,
          Infinity,
        ]);
        return measureBand(alignFrames(bandFrames, latency), rangeHz).levelDb;
      });
      liveLevelsDb = [...liveLevelsDb, Math.max(...levelsDb)];
    }
    return liveLevelsDb;
  }

  function getGrade(): SpeakerGrade {
    if (!isRecordingComplete(frames, sampleRateHz)) {
      const isSilent = frames.length > 0 && !frames.some(hasSignal);
      const reason = isSilent ? 'noSignal' : 'incomplete';
      const result = RESULTS[reason];
      return {result, reason, findings: [], levelDb: 0, bandLevelsDb: []};
    }
    const {isPresent, latencySeconds} = locator.getLocation();
    const alignedFrames = alignFrames(frames, latencySeconds);
    const bands = bandRanges.map(range => measureBand(alignedFrames, range));
    const bandLevelsDb = bands.map(band => band.levelDb);
    const levelDb = calculateMean(bandLevelsDb);
    const reason = getReason(isPresent, levelDb, isRoomTooNoisy(frames, bands));
    return {
      result: RESULTS[reason],
      reason,
      levelDb,
      bandLevelsDb,
      ...(isPresent ? detectFindings(alignedFrames, bands) : {findings: []}),
    };
  }

  return {appendSamples, getLiveBandLevels, getGrade};
}
