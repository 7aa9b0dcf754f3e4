import {screen} from '@testing-library/react-native';
import {
  getOpenSheet,
  getScreenName,
  hasText,
  swipeBack,
} from '../driver/controls';
import {createDriver} from '../driver/createDriver';
import {getFieldText, LABEL_IMEI_FIELD} from '../identityActions';
import {renderApp} from '../renderApp';
import {resumeInspection} from '../resumeInspection';
import {advanceTime, typeText} from '../userActions';
import {resumeAtVerdict} from '../verdictActions';

const SAVED_ROW = /^Pixel 8, blue/;
const START_QUICK_CHECK = [/^Quick Check/, 'Start checks'];

const openHome = () => renderApp({scenario: {savedData: 'few'}});
const openCheck = (key, target = 'anotherPhone') =>
  resumeInspection({target, checks: {[key]: 'pending'}});

async function tapInOrder(labels) {
  const driver = createDriver();
  for (const label of labels) {
    await driver.tapControl(label);
  }
}

describe.each([
  ['the Android back button', app => app.pressAndroidBack()],
  ['the iOS back swipe', swipeBack],
])('%s', (_name, sendBackAction) => {
  /** Goes back `stepCount` times and returns the screen that each step shows. */
  async function goBack(app, stepCount = 1) {
    const screenNames = [];
    while (screenNames.length < stepCount) {
      await sendBackAction(app);
      await advanceTime(0);
      screenNames.push(getScreenName());
    }
    return screenNames;
  }

  it.each([
    [
      ['New Inspection', 'See plans'],
      ['Setup', 'Home'],
    ],
    [[/^Prepare the meeting/], ['Home']],
    [
      ['Settings', /^Privacy/],
      ['Settings', 'Home'],
    ],
    [[SAVED_ROW], ['Home']],
  ])('returns from %s through %j', async (labels, expectedNames) => {
    const app = await openHome();
    await tapInOrder(labels);

    expect(await goBack(app, expectedNames.length)).toEqual(expectedNames);
  });

  it('returns from a checklist item to Home, keeping the draft', async () => {
    const app = await resumeAtVerdict();
    await tapInOrder([/^Before you pay/, /^Start/]);

    expect(await goBack(app, 3)).toEqual(['Checklist', 'Verdict', 'Home']);
    expect(hasText('The verdict is ready · not saved yet')).toBe(true);
  });

  it('returns from the first tests through the checks, keeping their answers', async () => {
    const app = await openCheck('multitouch');

    expect(await goBack(app, 8)).toEqual([
      'deadPixels',
      'battery',
      'parts',
      'carrierLock',
      'findMy',
      'activationLock',
      'imei',
      'Home',
    ]);
    expect(hasText(/^Next: Multitouch/)).toBe(true);
  });

  it('returns to the verdict from a check that was reopened there', async () => {
    const app = await resumeAtVerdict();
    await tapInOrder([/^All 21 checks/, /^GPS/]);

    expect(await goBack(app)).toEqual(['Verdict']);
  });

  it.each([
    ['activationLock', 'No', 'Yes'],
    ['battery', 'Take a photo of the page', 'Choose a screenshot'],
  ])('returns to the %s question after "%s"', async (key, label, expected) => {
    const app = await openCheck(key);
    await tapInOrder([label]);

    expect(await goBack(app)).toEqual([key]);
    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('keeps the text that was typed in the check it leaves', async () => {
    const app = await openCheck('battery');
    await typeText('Maximum capacity', '87');

    await goBack(app);
    await tapInOrder(['No repairs listed']);

    expect(getFieldText('Maximum capacity')).toBe('87');
  });

  it('asks before it discards text typed in Setup', async () => {
    const app = await openHome();
    await tapInOrder(['New Inspection']);
    await typeText(/^Asking price/, '420');

    await goBack(app);
    await tapInOrder(['Keep editing']);
    expect(getFieldText(/^Asking price/)).toBe('420');

    await goBack(app);
    await tapInOrder(['Discard']);
    expect(getScreenName()).toBe('Home');
  });

  it('asks before it discards the IMEI typed in a Quick Check', async () => {
    const app = await openHome();
    await tapInOrder(START_QUICK_CHECK);
    await typeText(LABEL_IMEI_FIELD, '49');

    await goBack(app);
    await tapInOrder(['Stay']);

    expect(getFieldText(LABEL_IMEI_FIELD)).toBe('49');
  });

  it('asks before it discards the verdict of a Quick Check', async () => {
    const app = await openHome();
    await tapInOrder([...START_QUICK_CHECK, 'All checks', 'See verdict']);

    expect(await goBack(app)).toEqual(['Verdict']);
    expect(hasText('Leave this Quick Check?')).toBe(true);
  });
});

it('ignores the iOS back swipe on the full-screen tests', async () => {
  await openCheck('multitouch', 'thisPhone');

  await swipeBack();

  expect(hasText('Paint every square')).toBe(true);
});

describe('the Android back button on a sheet', () => {
  it.each([
    [['All checks'], () => openCheck('gps')],
    [['Fail'], () => openCheck('audio')],
    [['Add a listed part'], () => openCheck('parts')],
    [[/^Battery warning/], () => openCheck('battery')],
    [[/^All 21 checks/], resumeAtVerdict],
    [[...START_QUICK_CHECK, 'Back'], openHome],
    [[SAVED_ROW, 'Rename or delete'], openHome],
    [[SAVED_ROW, 'Rename or delete', 'Delete'], openHome],
    [['Settings', /^Theme/], openHome],
    [['Settings', /^Delete all data/], openHome],
  ])('closes only the sheet behind %s', async (labels, launchApp) => {
    const app = await launchApp();
    await tapInOrder(labels);
    const screenName = getScreenName();
    expect(getOpenSheet()).toBeDefined();

    await app.pressAndroidBack();

    expect([getOpenSheet(), getScreenName()]).toEqual([undefined, screenName]);
  });

  it('asks before it discards a typed title', async () => {
    const app = await openHome();
    await tapInOrder([SAVED_ROW, 'Rename or delete', 'Rename']);
    await typeText('Title', 'Station meeting');

    await app.pressAndroidBack();

    expect(hasText('Save your changes, or discard them?')).toBe(true);
    expect(getFieldText('Title')).toBe('Station meeting');
  });
});
