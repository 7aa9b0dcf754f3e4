import {getOpenSheet, getScreenName, hasText} from '../driver/controls';
import {getOpenHandles} from '../driver/deviceState';
import {renderApp} from '../renderApp';
import {resumeInspection} from '../resumeInspection';
import {advanceTime, openVerdict, pressControl} from '../userActions';
import {resumeAtVerdict} from '../verdictActions';

const DELAY_MS = 3000;

function delayDatabaseCalls({database}, methodName = 'executeBatch') {
  const method = database[methodName];
  jest.spyOn(database, methodName).mockImplementation(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, DELAY_MS));
    return method(...args);
  });
}

describe('a write that ends after the user has moved on', () => {
  it('does not leave the check that the user opened', async () => {
    const {services} = await resumeInspection({checks: {haptics: 'pending'}});
    delayDatabaseCalls(services);
    await openVerdict();
    await advanceTime(DELAY_MS / 2);
    await pressControl(/^Battery/);

    await advanceTime(DELAY_MS);

    expect(getScreenName()).toBe('battery');
  });

  it('does not open the verdict from a checklist item', async () => {
    const app = await resumeAtVerdict();
    await pressControl(/^Before you pay/);
    await pressControl('Start the checks');
    delayDatabaseCalls(app.services);
    await pressControl('No');
    await app.pressAndroidBack();

    await advanceTime(DELAY_MS);

    expect(getScreenName()).toBe('Checklist');
  });

  it('does not keep the screen awake on Home', async () => {
    const app = await renderApp();
    await pressControl('New Inspection');
    delayDatabaseCalls(app.services);
    await pressControl('Start checks');
    await app.pressAndroidBack();

    await advanceTime(DELAY_MS);

    expect(getOpenHandles(app.services)).toEqual({});
  });
});

it('closes the overview to show that "See verdict" was not stored', async () => {
  const app = await resumeInspection({checks: {haptics: 'pending'}});
  await app.updateScenario({diskSpace: 'full'});

  await openVerdict();

  expect(getOpenSheet()).toBeUndefined();
  expect(hasText('Your answer was not saved')).toBe(true);
});

it('shows a spinner for a report only when its read is slow', async () => {
  const {services} = await renderApp({scenario: {savedData: 'few'}});
  delayDatabaseCalls(services, 'query');

  await pressControl(/^Pixel 8, blue/);
  expect(hasText('Opening the report')).toBe(false);

  await advanceTime(200);
  expect(hasText('Opening the report')).toBe(true);
});

it('shows a report as saved without waiting for the keychain', async () => {
  const {services} = await resumeAtVerdict();
  jest
    .spyOn(services.secureStorage, 'setItem')
    .mockReturnValue(new Promise(() => {}));

  await pressControl('Save report');

  expect(hasText('Report saved')).toBe(true);
});
