import {
  MICROPHONE_DURATION_SECONDS,
  SWEEP,
  SWEEP_PRE_ROLL_SECONDS,
  SWEEP_TAIL_SECONDS,
} from '../../config/audio';
import {
  createMicrophoneAnalyzer,
  createSpeakerAnalyzer,
} from '../../domain/audio';
import type {
  MicrophoneGrade,
  MicrophoneReading,
  SpeakerGrade,
} from '../../domain/audio';
import {startCapture} from './startCapture';
import type {CaptureProblem, CaptureServices} from './startCapture';

export interface MeasurementListener<Reading, Grade> {
  onProgress(recordedSeconds: number, reading: Reading): void;
  onComplete(grade: Grade): void;
  onProblem(problem: CaptureProblem): void;
}

export const SPEAKER_DURATION_SECONDS =
  SWEEP_PRE_ROLL_SECONDS + SWEEP.durationSeconds + SWEEP_TAIL_SECONDS;

/** Returns the function that cancels the measurement. */
export function startMicrophoneMeasurement(
  services: CaptureServices,
  listener: MeasurementListener<MicrophoneReading, MicrophoneGrade>,
): () => void {
  let analyzer: ReturnType<typeof createMicrophoneAnalyzer> | undefined;
  return startCapture(services, {
    durationSeconds: MICROPHONE_DURATION_SECONDS,
    onSamples(samples, sampleRateHz, recordedSeconds) {
      analyzer ??= createMicrophoneAnalyzer(sampleRateHz);
      analyzer.appendSamples(samples);
      listener.onProgress(recordedSeconds, analyzer.getReading());
    },
    onEnd(problem) {
      const grade = analyzer?.getGrade();
      if (problem || !grade || grade.reason === 'incomplete') {
        listener.onProblem(problem ?? 'missingSamples');
      } else {
        listener.onComplete(grade);
      }
    },
  });
}

/** The reading is the band levels so far. Returns the cancel function. */
export function startSpeakerMeasurement(
  services: CaptureServices,
  listener: MeasurementListener<readonly number[], SpeakerGrade>,
): () => void {
  let analyzer: ReturnType<typeof createSpeakerAnalyzer> | undefined;
  return startCapture(services, {
    durationSeconds: SPEAKER_DURATION_SECONDS,
    sweepStartSeconds: SWEEP_PRE_ROLL_SECONDS,
    onSamples(samples, sampleRateHz, recordedSeconds) {
      analyzer ??= createSpeakerAnalyzer(sampleRateHz);
      analyzer.appendSamples(samples);
      listener.onProgress(recordedSeconds, analyzer.getLiveBandLevels());
    },
    onEnd(problem) {
      const grade = analyzer?.getGrade();
      if (problem || !grade || grade.bandLevelsDb.length === 0) {
        listener.onProblem(problem ?? 'missingSamples');
      } else {
        listener.onComplete(grade);
      }
    },
  });
}

/** Plays the sweep for the user to judge by ear. Returns the cancel function. */
export function startSweepPlayback(
  services: CaptureServices,
  listener: MeasurementListener<void, void>,
): () => void {
  return startCapture(services, {
    durationSeconds: SWEEP.durationSeconds,
    sweepStartSeconds: 0,
    onSamples: (_samples, _sampleRateHz, recordedSeconds) =>
      listener.onProgress(recordedSeconds),
    onEnd: problem =>
      problem ? listener.onProblem(problem) : listener.onComplete(),
  });
}
