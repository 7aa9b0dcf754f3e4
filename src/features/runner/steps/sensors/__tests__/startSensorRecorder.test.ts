import {MAX_SENSOR_SAMPLE_COUNT} from '../../../../../config/sensors';
import {startSensorRecorder} from '../startSensorRecorder';

function startRecorder() {
  const subscribe = jest.fn();
  const recorder = startSensorRecorder({subscribe}, 'accelerometer');
  const emitSample = () =>
    subscribe.mock.lastCall[1].onSample({
      x: 0,
      y: 0,
      z: 1,
      timestampMs: Date.now(),
    });
  return {...recorder, emitSample};
}

beforeEach(() => jest.useFakeTimers());

describe('startSensorRecorder', () => {
  it('bounds its buffer', () => {
    const {emitSample, getRecording} = startRecorder();
    Array.from({length: 2 * MAX_SENSOR_SAMPLE_COUNT}, emitSample);

    expect(getRecording().samples).toHaveLength(MAX_SENSOR_SAMPLE_COUNT);
  });

  it.each([
    [2999, 'streaming'],
    [3000, 'silent'],
  ])('%d ms after the last sample is %s', (elapsedMs, expected) => {
    const {emitSample, getRecording} = startRecorder();
    jest.advanceTimersByTime(2000);
    emitSample();
    jest.advanceTimersByTime(elapsedMs);

    expect(getRecording().status).toBe(expected);
  });
});
