import {screen} from '@testing-library/react-native';
import {SAMPLE_IMAGES} from '../../../../dev/samples/sampleImages';
import {
  chooseScreenshot,
  getFieldText,
  LABEL_IMEI_FIELD,
  photographPage,
  SCAN_DURATION_MS,
  SETTINGS_IMEI_FIELD,
} from '../../../../test/identityActions';
import {renderApp} from '../../../../test/renderApp';
import {
  advanceTime,
  pressControl,
  startInspection,
  typeText,
} from '../../../../test/userActions';

const FORMATTED_IMEI = '49 015420 323751 8';
const FORMATTED_SECOND_IMEI = '35 693803 564380 9';

async function openImeiStep(cameraScene, phone = 'iPhone') {
  const app = await renderApp({scenario: {cameraScene}});
  await startInspection({phone});
  return app;
}

it('shows both IMEIs of a scanned box and waits for confirmation', async () => {
  await openImeiStep('boxLabel');
  await advanceTime(SCAN_DURATION_MS);
  expect(getFieldText(LABEL_IMEI_FIELD)).toBe(FORMATTED_IMEI);
  expect(getFieldText('Second IMEI on the box')).toBe(FORMATTED_SECOND_IMEI);
});

it('does not replace typed text with a scan', async () => {
  const app = await openImeiStep('blank');
  await typeText(LABEL_IMEI_FIELD, '3520');
  await app.updateScenario({cameraScene: 'boxLabel'});
  await advanceTime(SCAN_DURATION_MS);
  expect(getFieldText(LABEL_IMEI_FIELD)).toBe('3520');
});

it('scans only the next box after the field is cleared', async () => {
  const {services} = await openImeiStep('blank');
  services.camera.showSubject({barcodes: ['490154203237518']});
  await advanceTime(SCAN_DURATION_MS);
  await typeText(LABEL_IMEI_FIELD, '');
  services.camera.showSubject({barcodes: ['356938035643809']});
  await advanceTime(SCAN_DURATION_MS);
  expect(getFieldText(LABEL_IMEI_FIELD)).toBe(FORMATTED_SECOND_IMEI);
});

it('reads the engraved digits of a SIM tray', async () => {
  await openImeiStep('simTray');
  await advanceTime(SCAN_DURATION_MS);
  await pressControl('No barcode? Read the digits');
  await advanceTime(200);
  expect(getFieldText(LABEL_IMEI_FIELD)).toBe(FORMATTED_IMEI);
});

it('reads both Settings IMEIs from a screenshot', async () => {
  const app = await openImeiStep('blank', 'This phone');
  await chooseScreenshot(app, SAMPLE_IMAGES.aboutPage);
  expect(getFieldText(SETTINGS_IMEI_FIELD)).toBe(FORMATTED_IMEI);
  expect(getFieldText('Second IMEI in Settings')).toBe(FORMATTED_SECOND_IMEI);
});

it('offers no photo of Settings for this phone', async () => {
  await openImeiStep('blank', 'This phone');
  expect(screen.queryByLabelText('Take a photo of the page')).toBeNull();
});

it('deletes the photo of Settings once it is read', async () => {
  const app = await openImeiStep('blank');
  await photographPage(app, SAMPLE_IMAGES.aboutPage);
  expect(getFieldText(SETTINGS_IMEI_FIELD)).toBe(FORMATTED_IMEI);
  expect(app.services.fileSystem.listFiles()).toEqual([]);
});

it('releases the camera in the background', async () => {
  const app = await openImeiStep('blank');
  await advanceTime(SCAN_DURATION_MS);
  expect(app.services.camera.getOpenHandleCount()).toBe(1);
  await app.setAppState('background');
  expect(app.services.camera.getOpenHandleCount()).toBe(0);
});

it('releases the camera on the next check', async () => {
  const app = await openImeiStep('blank');
  await pressControl('Skip');
  expect(app.services.camera.getOpenHandleCount()).toBe(0);
});
