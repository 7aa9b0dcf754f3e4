import {screen} from '@testing-library/react-native';
import {layoutSettingsPage} from '../../../../dev/samples/layoutSettingsPage';
import {SAMPLE_IMAGES} from '../../../../dev/samples/sampleImages';
import {
  chooseScreenshot,
  expectStoredResult,
  getFieldText,
  photographPage,
} from '../../../../test/identityActions';
import {renderApp} from '../../../../test/renderApp';
import {
  openCheck,
  pressControl,
  startInspection,
  typeText,
} from '../../../../test/userActions';

const CAPACITY_FIELD = 'Maximum capacity';
const CONFIRM_LABEL = 'Confirm and start the tests';

let app;

beforeEach(async () => {
  app = await renderApp();
  await startInspection();
  await openCheck('battery');
});

it.each([
  ['80 %', 'Pass'],
  ['79', 'Warn'],
])('stores a typed capacity of %s as %s', async (text, resultLabel) => {
  await typeText(CAPACITY_FIELD, text);
  await pressControl(CONFIRM_LABEL);
  await expectStoredResult('Battery', resultLabel);
});

it('refuses a capacity over 100', async () => {
  await typeText(CAPACITY_FIELD, '101');
  expect(screen.getByText(/from 1 to 100/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: CONFIRM_LABEL})).toBeDisabled();
});

it('warns about a service notice at a high capacity', async () => {
  await typeText(CAPACITY_FIELD, '95');
  await pressControl(/^Battery warning/);
  await pressControl('Service or degraded', 'radio');
  await pressControl(CONFIRM_LABEL);
  await expectStoredResult('Battery', 'Warn');
});

it('reads the capacity and the cycle count from a photo', async () => {
  await photographPage(app, SAMPLE_IMAGES.wornBattery);
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
  expect(getFieldText('Cycle count')).toBe('912');
});

it('reads an unknown battery without a capacity', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.unknownBattery);
  expect(getFieldText(CAPACITY_FIELD)).toBe('');
  expect(screen.getByText('Unknown battery')).toBeOnTheScreen();
});

it('keeps the capacity when a second page has only the cycle count', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.wornBattery);
  await chooseScreenshot(
    app,
    layoutSettingsPage('About', [{rows: [['Cycle Count', '640']]}]),
  );
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
  expect(getFieldText('Cycle count')).toBe('640');
});

it('keeps the capacity when a second page has only a notice', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.wornBattery);
  await chooseScreenshot(app, SAMPLE_IMAGES.unknownBattery);
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
});

it('does not present a typed cycle count as read', async () => {
  await typeText('Cycle count', '300');
  await chooseScreenshot(app, SAMPLE_IMAGES.unknownBattery);
  expect(screen.queryByText('Read from your image')).toBeNull();
});

it('keeps a notice that a second image does not show', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.unknownBattery);
  await chooseScreenshot(app, SAMPLE_IMAGES.healthyBattery);
  expect(screen.getByText('Unknown battery')).toBeOnTheScreen();
});

it('stores the corrected value, not the one that was read', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.wornBattery);
  await typeText(CAPACITY_FIELD, '86');
  await pressControl(CONFIRM_LABEL);
  await expectStoredResult('Battery', 'Pass');
});

it('shows the stored value and its image after a relaunch', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.wornBattery);
  await pressControl(CONFIRM_LABEL);
  await app.relaunch();
  await pressControl(/^Continue/);
  await openCheck('battery');
  await pressControl(/^Your image/);
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
  expect(screen.getByLabelText('The image that was read')).toBeOnTheScreen();
});
