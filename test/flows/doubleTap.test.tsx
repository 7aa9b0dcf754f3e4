import {act, fireEvent, screen} from '@testing-library/react-native';
import {findControl, getScreenName, hasText} from '../driver/controls';
import {createDriver} from '../driver/createDriver';
import {getOpenHandles} from '../driver/deviceState';
import {renderApp} from '../renderApp';
import {resumeInspection} from '../resumeInspection';
import {
  advanceTime,
  pressControl,
  pressButtonTwice,
  startInspection,
} from '../userActions';

const SECOND_TAP_DELAY_MS = 200;

/** The second tap hits `secondLabel`, which the first has moved under the finger. */
async function doubleTap(firstLabel, secondLabel) {
  await createDriver().tapControl(firstLabel);
  await advanceTime(SECOND_TAP_DELAY_MS);
  fireEvent.press(findControl(secondLabel));
  await advanceTime(0);
}

function openCheck(key, scenario) {
  return resumeInspection(
    {target: 'thisPhone', checks: {[key]: 'pending'}},
    scenario,
  );
}

describe('two presses of one control', () => {
  it.each(['New Inspection', 'Settings', 'Upgrade'])(
    'open one screen from "%s" on Home',
    async label => {
      const app = await renderApp();

      await pressButtonTwice(label);
      await app.pressAndroidBack();

      expect(getScreenName()).toBe('Home');
    },
  );

  it('start one inspection from the discard sheet', async () => {
    const app = await resumeInspection({checks: {imei: 'pending'}});
    await app.pressAndroidBack();
    await startInspection();
    const executeBatch = jest.spyOn(app.services.database, 'executeBatch');

    await pressButtonTwice('Discard and start');

    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  it('delete one report from the delete sheet', async () => {
    const {services} = await renderApp({scenario: {savedData: 'few'}});
    await pressControl(/^Pixel 8, blue/);
    await pressControl('Rename or delete');
    await pressControl('Delete');
    const executeBatch = jest.spyOn(services.database, 'executeBatch');

    await pressButtonTwice('Delete report');

    expect(executeBatch).toHaveBeenCalledTimes(1);
    expect(getScreenName()).toBe('Home');
  });
});

describe('a tap during a slow write', () => {
  it('does not go back past "Walk away now"', async () => {
    const {services} = await openCheck('findMy');
    const {executeBatch} = services.database;
    jest
      .spyOn(services.database, 'executeBatch')
      .mockImplementation(async statements => {
        await new Promise(resolve =>
          setTimeout(resolve, SECOND_TAP_DELAY_MS + 50),
        );
        return executeBatch(statements);
      });

    await doubleTap('No', 'Back');
    await advanceTime(100);

    expect(hasText('Walk away now')).toBe(true);
  });
});

describe('a second tap on the control that replaced the first', () => {
  it('does not answer the check behind a sheet that closed', async () => {
    await openCheck('haptics');
    await pressControl('All checks');

    await doubleTap(/^Haptics,/, 'Pass');

    expect(getScreenName()).toBe('haptics');
  });

  it('does not leave a report after its second sheet closed', async () => {
    await renderApp({scenario: {savedData: 'few'}});
    await pressControl(/^Pixel 8, blue/);
    await pressControl('Rename or delete');
    await pressControl('Delete');

    await doubleTap('Cancel', 'Back');

    expect(getScreenName()).toBe('Report');
  });

  it('does not resume the draft while Setup slides in', async () => {
    const app = await resumeInspection({checks: {imei: 'pending'}});
    await app.pressAndroidBack();
    await advanceTime(1000);
    const draftRow = findControl(/^Continue “/);
    const newInspectionButton = findControl('New Inspection');

    act(() => {
      fireEvent.press(newInspectionButton);
      fireEvent.press(draftRow);
    });
    await advanceTime(0);

    expect(getOpenHandles(app.services)).toEqual({});
  });

  it('shows the second of two reports that were tapped', async () => {
    await renderApp({scenario: {savedData: 'few'}});
    await advanceTime(1000);
    const rows = [/^iPhone 13 Pro/, /^Pixel 8, blue/].map(findControl);
    rows.forEach(row => fireEvent(row, 'pressIn'));
    await advanceTime(0);

    for (const row of rows) {
      fireEvent.press(row);
      await advanceTime(0);
    }

    expect(screen.getByRole('heading', {name: /^Pixel 8/})).toBeOnTheScreen();
  });

  it('does not open the verdict after a failed lock', async () => {
    await openCheck('activationLock');

    await doubleTap('No', 'See verdict');

    expect(hasText('What to do')).toBe(true);
  });

  it('does not pass the audio test after Start', async () => {
    await openCheck('audio');

    await doubleTap('Start', 'Pass');

    expect(getScreenName()).toBe('audio');
  });

  it('does not pass the motion test after Retry', async () => {
    await openCheck('motionSensors', {handling: 'shaking'});
    await createDriver().waitUntil(() => hasText('Could not be confirmed'));

    await doubleTap('Retry', 'Pass');

    expect(getScreenName()).toBe('motionSensors');
  });

  it('does not leave the verdict after Save', async () => {
    await openCheck('haptics');
    await pressControl('Pass');

    await doubleTap('Save report', 'Done');

    expect(hasText('Report saved')).toBe(true);
  });
});
