import {
  AudioContext,
  AudioManager,
  AudioRecorder,
} from 'react-native-audio-api';
import {AUDIO_CAPTURE} from '../config/audio';
import {createTaskQueue} from '../services/createTaskQueue';
import type {
  AudioRecording,
  AudioSession,
  RecordingListener,
  Sweep,
} from '../services/device/audioSession';
import {isBuiltInRoute} from './audioRoute';

/** The steps that undo what a recording has acquired, in order of acquisition. */
type Cleanups = (() => unknown)[];

/** iOS also reports the session's own category change as a route change. */
const DEVICE_CHANGE_REASONS = [
  'NewDeviceAvailable',
  'OldDeviceUnavailable',
  'NoSuitableRouteForCategory',
];

/** The recorder returns its failures as values, where no data would resemble a dead microphone. */
function assertSuccess(
  operation: string,
  result: {status: 'success'} | {status: 'error'; message: string},
): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder.${operation} failed: ${result.message}`);
  }
}

async function activateSession(cleanups: Cleanups): Promise<void> {
  cleanups.push(
    () => AudioManager.setAudioSessionActivity(false),
    // The library applies options only while the session is active.
    () =>
      AudioManager.setAudioSessionOptions({
        iosCategory: 'soloAmbient',
        iosMode: 'default',
      }),
  );
  // The `measurement` mode turns off gain control and noise suppression.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
    iosOptions: ['defaultToSpeaker'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
}

function observeInterruptions(
  onInterruption: () => void,
  cleanups: Cleanups,
): void {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({type}) => {
      if (type === 'began') {
        onInterruption();
      }
    }),
    AudioManager.addSystemEventListener('duck', onInterruption),
    AudioManager.addSystemEventListener('routeChange', ({reason}) => {
      if (DEVICE_CHANGE_REASONS.includes(reason)) {
        onInterruption();
      }
    }),
  ];
  // On Android this takes the audio focus, which pauses other players.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  cleanups.push(() => {
    subscriptions.forEach(subscription => subscription.remove());
    AudioManager.observeAudioInterruptions(false);
  });
}

async function startRecorder(
  sampleRateHz: number,
  listener: RecordingListener,
  cleanups: Cleanups,
): Promise<void> {
  const recorder = new AudioRecorder();
  cleanups.push(() => {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  });
  recorder.onError(({message}) =>
    listener.onError(new Error(`AudioRecorder failed: ${message}`)),
  );
  const options = {
    sampleRate: sampleRateHz,
    bufferLength: Math.round(sampleRateHz * AUDIO_CAPTURE.chunkDurationSeconds),
    channelCount: 1,
  };
  assertSuccess(
    'onAudioReady',
    recorder.onAudioReady(options, ({buffer}) =>
      listener.onSamples(buffer.getChannelData(0), buffer.sampleRate),
    ),
  );
  assertSuccess('start', await recorder.start());
  cleanups.push(async () => assertSuccess('stop', await recorder.stop()));
}

function playSweep(context: AudioContext, sweep: Sweep): void {
  const startSeconds = context.currentTime;
  const endSeconds = startSeconds + sweep.durationSeconds;
  const oscillator = context.createOscillator();
  const amplifier = context.createGain();
  amplifier.gain.value = sweep.amplitude;
  oscillator.frequency
    .setValueAtTime(sweep.startFrequencyHz, startSeconds)
    .exponentialRampToValueAtTime(sweep.endFrequencyHz, endSeconds);
  oscillator.connect(amplifier);
  amplifier.connect(context.destination);
  oscillator.start(startSeconds);
  oscillator.stop(endSeconds);
}

async function openRecording(
  listener: RecordingListener,
  cleanups: Cleanups,
): Promise<Omit<AudioRecording, 'stop'>> {
  await activateSession(cleanups);
  observeInterruptions(listener.onInterruption, cleanups);
  const sampleRateHz = AudioManager.getDevicePreferredSampleRate();
  await startRecorder(sampleRateHz, listener, cleanups);
  // Starting playback restarts the engine that iOS shares with the recorder,
  // so it starts now and not in the middle of a measurement.
  const context = new AudioContext({sampleRate: sampleRateHz});
  cleanups.push(() => context.close());
  await context.resume();
  return {
    isRouteBuiltIn: async () =>
      isBuiltInRoute(await AudioManager.getDevicesInfo()),
    playSweep: sweep => playSweep(context, sweep),
  };
}

async function runCleanups(cleanups: Cleanups): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      console.warn('Releasing the audio session failed', error);
    }
  }
}

export function createAudioSessionAdapter(): AudioSession {
  const enqueueTask = createTaskQueue();

  // The system has one audio session. A recording occupies the queue until it
  // is released, so its cleanup cannot deactivate the next recording's session.
  function acquireSession(): Promise<() => void> {
    return new Promise(onAcquired => {
      void enqueueTask(() => new Promise<void>(onAcquired));
    });
  }

  return {
    async startRecording(listener) {
      const cleanups: Cleanups = [await acquireSession()];
      const stop = () => runCleanups(cleanups);
      try {
        return {...(await openRecording(listener, cleanups)), stop};
      } catch (error) {
        await stop();
        throw error;
      }
    },
  };
}
