import {
  AudioContext,
  AudioManager,
  AudioRecorder,
} from 'react-native-audio-api';
import {SWEEP} from '../../config/audio';
import {createAudioSessionAdapter} from '../audioSessionAdapter';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioRecorder: jest.fn(),
  AudioManager: {
    getDevicePreferredSampleRate: () => 44_100,
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

const SUCCESS = {status: 'success'};
let recorder, context, oscillator, systemListeners, listener;

beforeEach(() => {
  jest.resetAllMocks();
  recorder = {
    onAudioReady: jest.fn(() => SUCCESS),
    onError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
    start: jest.fn(async () => SUCCESS),
    stop: jest.fn(async () => ({...SUCCESS, paths: [], size: 0, duration: 0})),
  };
  oscillator = {
    frequency: {
      setValueAtTime: jest.fn().mockReturnThis(),
      exponentialRampToValueAtTime: jest.fn().mockReturnThis(),
    },
    connect: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  };
  context = {
    currentTime: 1.25,
    createOscillator: () => oscillator,
    createGain: () => ({gain: {value: 1}, connect: jest.fn()}),
    resume: jest.fn(),
    close: jest.fn(),
  };
  systemListeners = new Map();
  listener = {
    onSamples: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  };
  AudioRecorder.mockImplementation(() => recorder);
  AudioContext.mockImplementation(() => context);
  AudioManager.addSystemEventListener.mockImplementation((name, callback) => {
    systemListeners.set(name, callback);
    return {remove: () => systemListeners.delete(name)};
  });
});

const startRecording = () =>
  createAudioSessionAdapter().startRecording(listener);

function expectSessionRestored() {
  expect(systemListeners.size).toBe(0);
  expect(AudioManager.setAudioSessionOptions).toHaveBeenLastCalledWith({
    iosCategory: 'soloAmbient',
    iosMode: 'default',
  });
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
}

describe('audio session adapter', () => {
  it('asks iOS for unprocessed input and the built-in speaker', async () => {
    await startRecording();

    expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        iosCategory: 'playAndRecord',
        iosMode: 'measurement',
        iosOptions: ['defaultToSpeaker'],
      }),
    );
  });

  it('delivers 100 ms mono chunks at the preferred sample rate', async () => {
    await startRecording();
    const [options, onAudioReady] = recorder.onAudioReady.mock.calls[0];
    const samples = Float32Array.of(0.25, -0.5);

    onAudioReady({
      buffer: {sampleRate: 44_100, getChannelData: () => samples},
      numFrames: 2,
      when: 0,
    });

    expect(options).toEqual({
      sampleRate: 44_100,
      bufferLength: 4410,
      channelCount: 1,
    });
    expect(listener.onSamples).toHaveBeenCalledWith(samples, 44_100);
  });

  it('ramps exponentially from 20 Hz to 20 kHz in 10 s', async () => {
    (await startRecording()).playSweep(SWEEP);

    const {setValueAtTime, exponentialRampToValueAtTime} = oscillator.frequency;
    expect(setValueAtTime).toHaveBeenCalledWith(20, 1.25);
    expect(exponentialRampToValueAtTime).toHaveBeenCalledWith(20_000, 11.25);
    expect(oscillator.stop).toHaveBeenCalledWith(11.25);
  });

  it.each([
    ['interruption', {type: 'began', shouldResume: false}, 1],
    ['interruption', {type: 'ended', shouldResume: true}, 0],
    ['duck', {}, 1],
    ['routeChange', {reason: 'NewDeviceAvailable'}, 1],
    ['routeChange', {reason: 'CategoryChange'}, 0],
  ])('counts %s %j as %d interruptions', async (name, event, count) => {
    await startRecording();

    systemListeners.get(name)(event);

    expect(listener.onInterruption).toHaveBeenCalledTimes(count);
  });

  it('reports a recorder error event', async () => {
    await startRecording();

    recorder.onError.mock.calls[0][0]({message: 'ErrorDisconnected'});

    expect(listener.onError.mock.calls[0][0].message).toMatch('Disconnected');
  });

  it.each([
    ['start', 'Failed to open audio stream: ErrorInternal'],
    ['start', 'Microphone permissions are not granted'],
    ['onAudioReady', 'Recorder is already recording'],
  ])('rejects when %s returns "%s"', async (method, message) => {
    recorder[method].mockReturnValue({status: 'error', message});

    await expect(startRecording()).rejects.toThrow(message);

    expectSessionRestored();
  });

  it('rejects when iOS refuses the session during a call', async () => {
    AudioManager.setAudioSessionActivity.mockRejectedValueOnce(
      new Error('Failed to activate audio session'),
    );

    await expect(startRecording()).rejects.toThrow('Failed to activate');

    expect(recorder.start).not.toHaveBeenCalled();
  });

  it('releases everything on stop', async () => {
    await (await startRecording()).stop();

    expect(context.close).toHaveBeenCalled();
    expect(recorder.stop).toHaveBeenCalled();
    expect(recorder.clearOnAudioReady).toHaveBeenCalled();
    expectSessionRestored();
  });

  it('restores the session when the recorder fails to stop', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const message = 'Recorder is not in recording state.';
    recorder.stop.mockResolvedValue({status: 'error', message});

    await (await startRecording()).stop();

    expectSessionRestored();
    warn.mockRestore();
  });

  it('starts a second recording only after the first is released', async () => {
    const adapter = createAudioSessionAdapter();
    const [first, second] = [1, 2].map(() => adapter.startRecording(listener));

    await (await first).stop();
    await second;

    expect(AudioManager.setAudioSessionActivity.mock.calls.flat()).toEqual([
      true,
      false,
      true,
    ]);
  });
});
