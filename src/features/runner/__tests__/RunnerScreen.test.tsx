import {fireEvent, screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../test/resumeInspection';
import {
  advanceTime,
  openCheck,
  pressControl,
} from '../../../../test/userActions';

function openStep(key, options = {}) {
  return resumeInspection({
    checks: {[key]: 'pending', haptics: 'pending'},
    ...options,
  });
}

async function findOverviewRow(name) {
  await pressControl('All checks');
  return screen.getByRole('button', {name});
}

describe('a guided step', () => {
  it('gives the instructions for the inspected phone', async () => {
    await openStep('deadPixels', {phoneFamily: 'samsung'});
    expect(screen.getByText(/dial \*#0\*#/)).toBeOnTheScreen();
  });

  it.each([
    ['Pass', 'Pass'],
    ['Fail', 'Fail'],
    ['Skip', 'Not verified'],
  ])('records %s as %s', async (button, label) => {
    await openStep('flashlight');
    await pressControl(button);
    expect(await findOverviewRow(`Flashlight, ${label}`)).toBeOnTheScreen();
  });

  it('records a missing lens as Unsupported', async () => {
    await openStep('telephotoCamera');
    await pressControl('It doesn’t have this lens');
    expect(
      await findOverviewRow('Telephoto camera, Unsupported'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['biometrics', 'This model has neither'],
    ['magnetometer', 'This model has no compass'],
  ])('cannot record %s as Unsupported on an iPhone', async (key, name) => {
    await openStep(key, {phoneFamily: 'iphone'});
    expect(screen.queryByRole('button', {name})).toBeNull();
  });

  it('records a missing compass as Unsupported on another Android phone', async () => {
    await openStep('magnetometer', {phoneFamily: 'otherAndroid'});
    await pressControl('This model has no compass');
    expect(
      await findOverviewRow('Magnetometer, Unsupported'),
    ).toBeOnTheScreen();
  });

  it('records the motion sensors as Not verified without a Panorama mode', async () => {
    await openStep('motionSensors', {phoneFamily: 'otherAndroid'});
    await pressControl('It rotates; no Panorama mode');
    expect(
      await findOverviewRow('Motion sensors, Not verified'),
    ).toBeOnTheScreen();
  });

  it('counts each failed component towards the verdict', async () => {
    await resumeInspection({checks: {audio: 'pending'}});
    await pressControl('Fail');
    await pressControl('Microphone', 'checkbox');
    await pressControl('Speaker', 'checkbox');
    await pressControl('Record the fault');
    expect(await screen.findByText('Negotiate')).toBeOnTheScreen();
  });

  it("reads none of this phone's hardware", async () => {
    const {services} = await openStep('motionSensors');
    await advanceTime(1000);
    expect(services.motionSensors.getOpenHandleCount()).toBe(0);
  });
});

describe('the runner', () => {
  it('counts a Retry as another attempt', async () => {
    await openStep('gps');
    await pressControl('Retry');
    expect(screen.getByText('Test 10 of 15 · Attempt 2')).toBeOnTheScreen();
  });

  it('keeps the attempt count for a later visit', async () => {
    await openStep('gps');
    await pressControl('Retry');
    await pressControl('Pass');
    await openCheck('gps');
    expect(screen.getByText('Test 10 of 15 · Attempt 3')).toBeOnTheScreen();
  });

  it('shows the earlier answer after Back', async () => {
    await openStep('gps');
    await pressControl('Back');
    expect(screen.getByText('Earlier answer: Pass')).toBeOnTheScreen();
  });

  it('keeps an earlier Fail when the step is skipped on a later visit', async () => {
    await openStep('gps');
    await pressControl('Fail');
    await openCheck('gps');
    await pressControl('Skip');
    expect(await findOverviewRow('GPS, Fail')).toBeOnTheScreen();
  });

  it('opens the previous step on the Android back button', async () => {
    const app = await openStep('gps');
    await app.pressAndroidBack();
    expect(screen.getByText(/^Test 9 of 15/)).toBeOnTheScreen();
  });

  it('does not answer the next step with the second tap of a double tap', async () => {
    await openStep('buttons');
    await pressControl('Pass');
    await advanceTime(150);
    fireEvent.press(screen.getByRole('button', {name: 'Pass'}));
    await advanceTime(0);
    expect(screen.getByText('Test 12 of 15')).toBeOnTheScreen();
  });

  it('stores the last answer and the completion in one transaction', async () => {
    const {services} = await openStep('haptics');
    const executeBatch = jest.spyOn(services.database, 'executeBatch');
    await pressControl('Pass');
    expect(screen.getByText('Save report')).toBeOnTheScreen();
    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  it('stays on the step when its answer cannot be written', async () => {
    const app = await openStep('gps');
    await app.updateScenario({diskSpace: 'full'});
    await pressControl('Pass');
    expect(screen.getByText('Your answer was not saved')).toBeOnTheScreen();
  });

  it('writes the same answer on Retry saving', async () => {
    const app = await openStep('gps');
    await app.updateScenario({diskSpace: 'full'});
    await pressControl('Fail');
    await app.updateScenario({diskSpace: 'available'});
    await pressControl('Retry saving');
    expect(await findOverviewRow('GPS, Fail')).toBeOnTheScreen();
  });

  it('keeps the screen awake during a run', async () => {
    const {services} = await openStep('gps');
    expect(services.deviceControls.isKeepAwakeEnabled()).toBe(true);
  });

  it('lets the screen sleep after Finish later', async () => {
    const {services} = await openStep('gps');
    await pressControl('All checks');
    await pressControl('Finish later');
    expect(services.deviceControls.isKeepAwakeEnabled()).toBe(false);
  });
});
