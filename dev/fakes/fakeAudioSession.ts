import type {
  AudioRecording,
  AudioSession,
  RecordingListener,
} from '../../src/services/device/audioSession';
import type {Scenario, ScenarioStore} from '../scenario/scenario';
import {createMicrophoneInput} from './audio/microphoneInput';
import type {MicrophoneInput} from './audio/microphoneInput';

const CHUNK_DURATION_MS = 100;
/** The chunk in mid-sweep at which a call arrives or samples are lost. */
const FAULT_CHUNK_INDEX = 60;
const DROPPED_CHUNK_COUNT = 3;

const SAMPLE_RATES_HZ: Record<Scenario['phone'], number> = {
  iphonePro: 48_000,
  iphone: 48_000,
  pixel: 48_000,
  budgetAndroid: 44_100,
};

export interface FakeAudioSession extends AudioSession {
  getOpenHandleCount(): number;
  getPlayedSweepCount(): number;
}

export function createFakeAudioSession(
  scenarioStore: ScenarioStore,
): FakeAudioSession {
  const openRecordings = new Set<AudioRecording>();
  let playedSweepCount = 0;

  function createRecording(listener: RecordingListener): AudioRecording {
    const scenario = scenarioStore.getScenario();
    const sampleRateHz = SAMPLE_RATES_HZ[scenario.phone];
    const startedAtMs = Date.now();
    let timer: ReturnType<typeof setTimeout>;
    let input: MicrophoneInput | undefined;

    // Synthesis is slow to set up, and a real recorder starts without blocking the thread.
    function getInput(): MicrophoneInput {
      input ??= createMicrophoneInput(scenario, sampleRateHz);
      return input;
    }

    // Due times are absolute, so a busy thread delays chunks but loses none.
    function scheduleChunk(chunkIndex: number): void {
      const dueAtMs = startedAtMs + (chunkIndex + 1) * CHUNK_DURATION_MS;
      timer = setTimeout(
        () => {
          scheduleChunk(chunkIndex + 1);
          deliverChunk(chunkIndex);
        },
        Math.max(0, dueAtMs - Date.now()),
      );
    }

    function deliverChunk(chunkIndex: number): void {
      const fault = scenarioStore.getScenario().audioSession;
      const samples = getInput().readSamples(
        (sampleRateHz * CHUNK_DURATION_MS) / 1000,
      );
      const faultOffset = chunkIndex - FAULT_CHUNK_INDEX;
      const isDropped =
        fault === 'droppedSamples' &&
        faultOffset >= 0 &&
        faultOffset < DROPPED_CHUNK_COUNT;
      if (fault === 'callInSweep' && faultOffset === 0) {
        clearTimeout(timer);
        listener.onInterruption();
      } else if (fault !== 'noSamples' && !isDropped) {
        listener.onSamples(samples, sampleRateHz);
      }
    }

    scheduleChunk(0);
    const recording: AudioRecording = {
      isRouteBuiltIn: async () =>
        scenarioStore.getScenario().audioSession !== 'headphones',
      playSweep(sweep) {
        playedSweepCount++;
        getInput().playSweep(sweep);
      },
      async stop() {
        clearTimeout(timer);
        openRecordings.delete(recording);
      },
    };
    return recording;
  }

  return {
    async startRecording(listener) {
      if (scenarioStore.getScenario().audioSession === 'startFailure') {
        throw new Error('AudioRecorder.start failed: ErrorUnavailable');
      }
      const recording = createRecording(listener);
      openRecordings.add(recording);
      return recording;
    },
    getOpenHandleCount: () => openRecordings.size,
    getPlayedSweepCount: () => playedSweepCount,
  };
}
