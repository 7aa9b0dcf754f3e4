import {
  advanceTime,
  openCheck,
  pressControl,
} from '../../../../../../test/userActions';
import {openSensorStep} from './openSensorStep';

/** Keeps every step measuring until its timeout. */
const UNFINISHED = {handling: 'motionless', gps: 'noFix', wifi: 'on'};

describe.each([
  ['motionSensors', ['motionSensors']],
  ['magnetometer', ['motionSensors']],
  ['gps', ['location']],
  ['connectivity', ['network', 'bluetooth']],
])('the %s step', (testKey, serviceKeys) => {
  async function openStep(scenario = UNFINISHED) {
    const app = await openSensorStep(testKey, scenario);
    await advanceTime(300);
    const countHandles = () =>
      serviceKeys.reduce(
        (count, key) => count + app.services[key].getOpenHandleCount(),
        0,
      );
    return {...app, countHandles, initialHandleCount: countHandles()};
  }

  it('releases its hardware when it is left', async () => {
    const {countHandles, initialHandleCount} = await openStep();
    await openCheck('carrierLock');

    expect(initialHandleCount).toBeGreaterThan(0);
    expect(countHandles()).toBe(0);
  });

  it('releases its hardware in the background and reacquires it on return', async () => {
    const {countHandles, initialHandleCount, setAppState} = await openStep();
    await setAppState('background');
    expect(countHandles()).toBe(0);

    await setAppState('active');
    expect(countHandles()).toBe(initialHandleCount);
  });

  it('keeps its hardware while the app is inactive', async () => {
    const {countHandles, initialHandleCount, setAppState} = await openStep();
    await setAppState('inactive');

    expect(countHandles()).toBe(initialHandleCount);
  });

  it('leaks no handle on Retry', async () => {
    const {countHandles, initialHandleCount} = await openStep();
    await pressControl('Retry');

    expect(countHandles()).toBe(initialHandleCount);
  });

  it('releases its hardware as soon as it passes', async () => {
    const {countHandles} = await openStep({});
    await advanceTime(4500);

    expect(countHandles()).toBe(0);
  });
});
