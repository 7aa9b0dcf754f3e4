import {AUDIO_CAPTURE, SWEEP} from '../../config/audio';
import type {AudioRecording, AudioSession} from '../device/audioSession';
import type {DeviceControls} from '../device/deviceControls';
import {createSampleClock} from './sampleClock';

/** A reason to discard a recording. None of them is a hardware fault. */
export type CaptureProblem =
  'lowVolume' | 'headphones' | 'interrupted' | 'missingSamples' | 'unavailable';

export interface CaptureServices {
  audio: AudioSession;
  deviceControls: Pick<DeviceControls, 'getVolumeLevel'>;
}

export interface CaptureRequest {
  durationSeconds: number;
  /** The recorded time at which the sweep starts; absent for no playback. */
  sweepStartSeconds?: number;
  onSamples(
    samples: Float32Array,
    sampleRateHz: number,
    recordedSeconds: number,
  ): void;
  /** Called once, unless the capture is cancelled. Null means success. */
  onEnd(problem: CaptureProblem | null): void;
}

/** iOS reports the route and the volume only while its session is active. */
async function findSetupProblem(
  recording: AudioRecording,
  deviceControls: CaptureServices['deviceControls'],
): Promise<CaptureProblem | null> {
  if (!(await recording.isRouteBuiltIn())) {
    return 'headphones';
  }
  const volume = await deviceControls.getVolumeLevel();
  return volume < AUDIO_CAPTURE.minVolume ? 'lowVolume' : null;
}

/** Records for `durationSeconds`. Returns the function that cancels it. */
export function startCapture(
  {audio, deviceControls}: CaptureServices,
  {durationSeconds, sweepStartSeconds, onSamples, onEnd}: CaptureRequest,
): () => void {
  const clock = createSampleClock();
  let state: 'starting' | 'recording' | 'verifying' | 'ended' = 'starting';
  let recording: AudioRecording | null = null;
  let pendingSweepSeconds = sweepStartSeconds ?? Infinity;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const hasEnded = () => state === 'ended';

  function cancelCapture(): void {
    state = 'ended';
    clearTimeout(timeout);
    void recording?.stop();
    recording = null;
  }

  function endCapture(problem: CaptureProblem | null): void {
    if (!hasEnded()) {
      cancelCapture();
      onEnd(problem);
    }
  }

  function endWithError(error: unknown): void {
    console.warn('Audio capture failed', error);
    endCapture('unavailable');
  }

  function restartTimeout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(
      () =>
        endCapture(state === 'recording' ? 'missingSamples' : 'unavailable'),
      AUDIO_CAPTURE.chunkTimeoutMs,
    );
  }

  async function receiveChunk(
    samples: Float32Array,
    sampleRateHz: number,
  ): Promise<void> {
    if (state !== 'recording' || !recording) {
      return;
    }
    restartTimeout();
    const isNeeded = clock.getRecordedSeconds() < durationSeconds;
    clock.addChunk(samples.length, sampleRateHz, Date.now());
    const recordedSeconds = clock.getRecordedSeconds();
    if (recordedSeconds >= pendingSweepSeconds) {
      pendingSweepSeconds = Infinity;
      recording.playSweep(SWEEP);
    }
    if (isNeeded) {
      onSamples(samples, sampleRateHz, recordedSeconds);
    }
    if (recordedSeconds >= durationSeconds && !clock.isBehind()) {
      // Android reports no route change, and the volume can be lowered meanwhile.
      state = 'verifying';
      endCapture(await findSetupProblem(recording, deviceControls));
    } else if (
      recordedSeconds >=
      durationSeconds + AUDIO_CAPTURE.catchUpSeconds
    ) {
      endCapture('missingSamples');
    }
  }

  async function openRecording(): Promise<void> {
    recording = await audio.startRecording({
      onSamples: (samples, sampleRateHz) =>
        void receiveChunk(samples, sampleRateHz).catch(endWithError),
      onInterruption: () => endCapture('interrupted'),
      onError: endWithError,
    });
    if (hasEnded()) {
      cancelCapture();
      return;
    }
    const problem = await findSetupProblem(recording, deviceControls);
    if (problem) {
      endCapture(problem);
    } else if (!hasEnded()) {
      state = 'recording';
    }
  }

  restartTimeout();
  openRecording().catch(endWithError);
  return cancelCapture;
}
