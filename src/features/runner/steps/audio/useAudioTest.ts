import {useEffect, useState} from 'react';
import type {Dispatch, SetStateAction} from 'react';
import type {AudioEvidence, MicrophoneReading} from '../../../../domain/audio';
import {
  startMicrophoneMeasurement,
  startSpeakerMeasurement,
  startSweepPlayback,
} from '../../../../services/audio/audioMeasurements';
import type {
  CaptureProblem,
  CaptureServices,
} from '../../../../services/audio/startCapture';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';

/** `playback` plays the sweep without grading it, for the user to judge by ear. */
type AudioTask = 'microphone' | 'speaker' | 'playback';

export interface AudioTestState {
  evidence: AudioEvidence;
  /** The running or last task; null before Start. A new object restarts it. */
  run: {task: AudioTask} | null;
  status: 'idle' | 'running' | CaptureProblem;
  recordedSeconds: number;
  liveMicrophone?: MicrophoneReading;
  liveBandLevelsDb?: readonly number[];
}

export interface AudioTest extends AudioTestState {
  start(): void;
  /** Repeats the measurement, keeping a microphone that has passed. */
  retry(): void;
  playByEar(): void;
  answerListeningCheck(isCleanByEar: boolean): void;
}

const INITIAL_STATE: AudioTestState = {
  evidence: {},
  run: null,
  status: 'idle',
  recordedSeconds: 0,
};

function createRunningState(
  task: AudioTask,
  evidence: AudioEvidence = {},
): AudioTestState {
  return {evidence, run: {task}, status: 'running', recordedSeconds: 0};
}

function startTask(
  task: AudioTask,
  services: CaptureServices,
  setState: Dispatch<SetStateAction<AudioTestState>>,
): () => void {
  const updateState = (changes: Partial<AudioTestState>) =>
    setState(state => ({...state, ...changes}));
  const onProblem = (status: CaptureProblem) => updateState({status});

  switch (task) {
    case 'microphone':
      return startMicrophoneMeasurement(services, {
        onProblem,
        onProgress: (recordedSeconds, liveMicrophone) =>
          updateState({recordedSeconds, liveMicrophone}),
        onComplete: microphone =>
          microphone.result === 'pass'
            ? setState(createRunningState('speaker', {microphone}))
            : updateState({status: 'idle', evidence: {microphone}}),
      });
    case 'speaker':
      return startSpeakerMeasurement(services, {
        onProblem,
        onProgress: (recordedSeconds, liveBandLevelsDb) =>
          updateState({recordedSeconds, liveBandLevelsDb}),
        onComplete: speaker =>
          setState(state => ({
            ...state,
            status: 'idle',
            evidence: {...state.evidence, speaker},
          })),
      });
    case 'playback':
      return startSweepPlayback(services, {
        onProblem,
        onProgress: recordedSeconds => updateState({recordedSeconds}),
        onComplete: () => updateState({status: 'idle'}),
      });
  }
}

function getRetryState(state: AudioTestState): AudioTestState {
  const {microphone} = state.evidence;
  if (state.run === null) {
    return state;
  }
  if (microphone?.result === 'pass') {
    return createRunningState('speaker', {microphone});
  }
  const isPlaybackStopped =
    state.run.task === 'playback' && state.status !== 'idle';
  return isPlaybackStopped
    ? createRunningState('playback', {microphone})
    : createRunningState('microphone');
}

/** Runs the microphone test, then the speaker test. No sound plays before `start`. */
export function useAudioTest(): AudioTest {
  const services = useServices();
  const isScreenActive = useIsScreenActive();
  const [state, setState] = useState(INITIAL_STATE);
  const activeRun = state.status === 'running' ? state.run : null;

  useEffect(() => {
    if (!activeRun) {
      return undefined;
    }
    if (!isScreenActive) {
      // The loud sweep must not resume by itself when the user returns.
      setState(current => ({...current, status: 'interrupted'}));
      return undefined;
    }
    return startTask(activeRun.task, services, setState);
  }, [activeRun, isScreenActive, services]);

  const {microphone} = state.evidence;
  return {
    ...state,
    start: () => setState(createRunningState('microphone')),
    retry: () => setState(getRetryState),
    playByEar: () => setState(createRunningState('playback', {microphone})),
    answerListeningCheck: isCleanByEar =>
      setState({
        ...state,
        status: 'idle',
        evidence: {...state.evidence, isCleanByEar},
      }),
  };
}
