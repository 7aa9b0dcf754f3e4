import {screen} from '@testing-library/react-native';
import {SAMPLE_IMAGES} from '../../../../dev/samples/sampleImages';
import {
  chooseScreenshot,
  getFieldText,
  photographPage,
} from '../../../../test/identityActions';
import {muteWarnings} from '../../../../test/muteWarnings';
import {renderApp} from '../../../../test/renderApp';
import {
  advanceTime,
  openCheck,
  pressControl,
  startInspection,
  typeText,
} from '../../../../test/userActions';
import {TEXT_RECOGNITION_TIMEOUT_MS} from '../../../config/identity';

const CAPACITY_FIELD = 'Maximum capacity';
const {wornBattery, blank} = SAMPLE_IMAGES;

let app;

async function openBatteryStep(scenario) {
  app = await renderApp({scenario});
  await startInspection();
  await openCheck('battery');
}

muteWarnings();

it('reads a retake after an unreadable image', async () => {
  await openBatteryStep();
  await chooseScreenshot(app, blank);
  app.services.imagePicker.selectPage(wornBattery.lines);
  await pressControl('Retake');
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
});

it('keeps typed text and no file after an unreadable image', async () => {
  await openBatteryStep();
  await typeText(CAPACITY_FIELD, '88');
  await chooseScreenshot(app, blank);
  await pressControl('Enter it by hand');
  expect(getFieldText(CAPACITY_FIELD)).toBe('88');
  expect(app.services.fileSystem.listFiles()).toEqual([]);
});

it.each([
  [{textRecognition: 'fails'}, 'We couldn’t read this'],
  [{textRecognition: 'hangs'}, 'Reading the image'],
  [{imagePicker: 'fails'}, 'That image wouldn’t open'],
  [{imagePicker: 'cancelled'}, 'How worn is the battery?'],
])('with %j, a screenshot leads to "%s"', async (scenario, expectedText) => {
  await openBatteryStep(scenario);
  await chooseScreenshot(app, wornBattery);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['blurred', 'We couldn’t read this'],
  ['photoFails', 'The photo wasn’t taken'],
])('with camera %s, a photo leads to "%s"', async (camera, expectedText) => {
  await openBatteryStep({camera});
  await photographPage(app, wornBattery);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reads the same image on Retry after a timeout', async () => {
  await openBatteryStep({textRecognition: 'hangs'});
  await chooseScreenshot(app, wornBattery);
  await advanceTime(TEXT_RECOGNITION_TIMEOUT_MS);
  await app.updateScenario({textRecognition: 'healthy'});
  await pressControl('Retry');
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
});

it('drops the result and the file of a cancelled reading', async () => {
  await openBatteryStep();
  app.services.textRecognizer.recognizeText = () =>
    new Promise(resolve => setTimeout(resolve, 2000, wornBattery.lines));
  await chooseScreenshot(app, wornBattery);
  await pressControl('Cancel');
  await advanceTime(2000);
  expect(getFieldText(CAPACITY_FIELD)).toBe('');
  expect(app.services.fileSystem.listFiles()).toEqual([]);
});

it('keeps the reading when the image cannot be stored', async () => {
  await openBatteryStep();
  app.services.fileSystem.copyFile = () => Promise.reject(new Error('ENOSPC'));
  await chooseScreenshot(app, wornBattery);
  expect(getFieldText(CAPACITY_FIELD)).toBe('76');
});

it('returns from the camera to the form on the Android back button', async () => {
  await openBatteryStep({phone: 'pixel'});
  await pressControl('Take a photo of the page');
  await app.pressAndroidBack();
  expect(screen.getByText('How worn is the battery?')).toBeOnTheScreen();
});
