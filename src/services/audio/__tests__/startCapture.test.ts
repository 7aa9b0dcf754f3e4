import {createFakeAudioSession} from '../../../../dev/fakes/fakeAudioSession';
import {createFakeDeviceControls} from '../../../../dev/fakes/fakeDeviceControls';
import {createScenarioStore} from '../../../../dev/scenario/scenario';
import {createSampleClock} from '../sampleClock';
import {startCapture} from '../startCapture';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

function startSweepCapture(scenario = {}) {
  const scenarioStore = createScenarioStore(scenario);
  const audio = createFakeAudioSession(scenarioStore);
  const deviceControls = createFakeDeviceControls(scenarioStore);
  const request = {
    durationSeconds: 7,
    sweepStartSeconds: 1,
    onSamples: jest.fn(),
    onEnd: jest.fn(),
  };
  const cancelCapture = startCapture({audio, deviceControls}, request);
  return {audio, scenarioStore, cancelCapture, ...request};
}

describe('startCapture', () => {
  it('ends with the last chunk of the requested duration', async () => {
    const {onSamples, onEnd} = startSweepCapture();

    await jest.advanceTimersByTimeAsync(7000);

    expect(onSamples).toHaveBeenCalledTimes(70);
    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('starts the sweep after the pre-roll', async () => {
    const {audio} = startSweepCapture();

    await jest.advanceTimersByTimeAsync(999);
    expect(audio.getPlayedSweepCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(1000);
    expect(audio.getPlayedSweepCount()).toBe(1);
  });

  it.each([
    [{volume: 'low'}, 'lowVolume', 0],
    [{audioSession: 'headphones'}, 'headphones', 0],
    [{audioSession: 'startFailure'}, 'unavailable', 0],
    [{audioSession: 'noSamples'}, 'missingSamples', 0],
    [{audioSession: 'callInSweep'}, 'interrupted', 1],
    [{audioSession: 'droppedSamples'}, 'missingSamples', 1],
  ])('stops and releases on %j', async (scenario, problem, sweepCount) => {
    const {audio, onEnd} = startSweepCapture(scenario);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onEnd.mock.calls).toEqual([[problem]]);
    expect(audio.getPlayedSweepCount()).toBe(sweepCount);
    expect(audio.getOpenHandleCount()).toBe(0);
  });

  it.each([
    [{volume: 'muted'}, 'lowVolume'],
    [{audioSession: 'headphones'}, 'headphones'],
  ])('notices the change %j in mid-sweep', async (changes, problem) => {
    const {scenarioStore, onEnd} = startSweepCapture();
    await jest.advanceTimersByTimeAsync(3000);

    scenarioStore.updateScenario(changes);
    await jest.advanceTimersByTimeAsync(4000);

    expect(onEnd.mock.calls).toEqual([[problem]]);
  });

  it('releases a recording that opens after the cancellation', async () => {
    const {audio, cancelCapture, onEnd} = startSweepCapture();

    cancelCapture();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audio.getOpenHandleCount()).toBe(0);
    expect(onEnd).not.toHaveBeenCalled();
  });
});

describe('createSampleClock', () => {
  function isBehindAfter(arrivalTimesMs) {
    const clock = createSampleClock();
    arrivalTimesMs.forEach(nowMs => clock.addChunk(4800, 48_000, nowMs));
    return clock.isBehind();
  }

  it.each([
    [20, false],
    [100, true],
  ])('after a loss of %d ms, returns %s', (lossMs, isBehind) => {
    expect(isBehindAfter([100, 200, 300 + lossMs, 400 + lossMs])).toBe(
      isBehind,
    );
  });

  it('recovers once a backlog of late chunks is delivered', () => {
    expect(isBehindAfter([100, 500, 501, 502, 503])).toBe(false);
  });
});
