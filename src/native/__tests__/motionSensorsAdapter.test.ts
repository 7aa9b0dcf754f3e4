import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

function buildNativeSensor(isAvailable = true) {
  return {
    isAvailable: () =>
      isAvailable
        ? Promise.resolve(null)
        : Promise.reject(new Error('No RNSensorsMagnetometer found')),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

// Only the native modules are replaced: the library's JavaScript runs.
const nativeAccelerometer = buildNativeSensor();
NativeModules.RNSensorsAccelerometer = nativeAccelerometer;
NativeModules.RNSensorsGyroscope = buildNativeSensor();
NativeModules.RNSensorsMagnetometer = buildNativeSensor(false);
const {createMotionSensorsAdapter} = require('../motionSensorsAdapter');

const TIMESTAMP_MS = 1_799_000_000_123.4;

function subscribeToSensor(kind) {
  const observer = {onSample: jest.fn(), onUnavailable: jest.fn()};
  const stop = createMotionSensorsAdapter().subscribe(kind, observer);
  return {...observer, stop};
}

async function readSample(kind, eventName, vector) {
  const {onSample, stop} = subscribeToSensor(kind);
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit(eventName, {...vector, timestamp: TIMESTAMP_MS});
  stop();
  return onSample.mock.calls[0][0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('createMotionSensorsAdapter', () => {
  it.each([
    ['ios', {x: -0.1, y: 0.2, z: -0.97}],
    ['android', {x: 0.980665, y: -1.96133, z: 9.51245}],
  ])('converts %s acceleration to g with z up', async (platform, vector) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(
      await readSample('accelerometer', 'RNSensorsAccelerometer', vector),
    ).toEqual({
      x: expect.closeTo(0.1),
      y: expect.closeTo(-0.2),
      z: expect.closeTo(0.97),
      timestampMs: TIMESTAMP_MS,
    });
  });

  it.each(['ios', 'android'])('keeps %s rotation rates', async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const vector = {x: 0.012, y: -1.4, z: 0.3};

    expect(
      await readSample('gyroscope', 'RNSensorsGyroscope', vector),
    ).toMatchObject(vector);
  });

  it('requests 50 Hz', async () => {
    await readSample('accelerometer', 'RNSensorsAccelerometer', {});

    expect(nativeAccelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  });

  it('stops a running sensor immediately', async () => {
    await readSample('accelerometer', 'RNSensorsAccelerometer', {});

    expect(nativeAccelerometer.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('stops a sensor that is released during the availability check', async () => {
    subscribeToSensor('accelerometer').stop();
    await jest.runAllTimersAsync();

    expect(nativeAccelerometer.startUpdates).toHaveBeenCalledTimes(1);
    expect(nativeAccelerometer.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('reports a missing sensor on every subscription', async () => {
    const first = subscribeToSensor('magnetometer');
    await jest.advanceTimersByTimeAsync(0);
    first.stop();
    const second = subscribeToSensor('magnetometer');
    await jest.advanceTimersByTimeAsync(0);

    expect(first.onUnavailable).toHaveBeenCalledTimes(1);
    expect(second.onUnavailable).toHaveBeenCalledTimes(1);
  });
});
