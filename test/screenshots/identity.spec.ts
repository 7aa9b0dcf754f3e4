import {test} from '@playwright/test';
import {
  openApp,
  openCheck,
  pressControl,
  startInspection,
  updateScenario,
} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

async function chooseSample(page, title) {
  await pressControl(page, 'Choose a screenshot');
  await pressControl(page, title);
}

test('the IMEI check', async ({page}) => {
  await openApp(page, {cameraScene: 'simTray'});
  await startInspection(page);
  await captureScreen(page, 'identity-imei-empty');
  await updateScenario(page, {cameraScene: 'boxLabel'});
  await page.getByLabel('Second IMEI on the box').waitFor();
  await captureScreen(page, 'identity-imei-scanned');
  await page.getByLabel('Settings › General › About').fill('490154203267119');
  await pressControl(page, 'Compare');
  await captureScreen(page, 'identity-imei-mismatch');
});

test('matching IMEIs', async ({page}) => {
  await openApp(page, {cameraScene: 'simTray'});
  await startInspection(page);
  await pressControl(page, 'No barcode? Read the digits');
  await page.getByText('Valid').waitFor();
  await chooseSample(page, 'About, two IMEIs');
  await page.getByText('The IMEIs match', {exact: true}).waitFor();
  await captureScreen(page, 'identity-imei-match');
});

test('the IMEI check without the camera', async ({page}) => {
  await openApp(page, {cameraPermission: 'blocked'});
  await startInspection(page);
  await page.getByLabel('On the tray or box').fill('490154203237519');
  await captureScreen(page, 'identity-imei-denied');
  await page.getByLabel('On the tray or box').fill('');
  await pressControl(page, 'There is nothing to compare it with');
  await captureScreen(page, 'identity-imei-no-label');
});

for (const [name, choices] of Object.entries({
  iphone: {},
  samsung: {phone: 'Samsung'},
  owner: {phone: 'Pixel', mode: 'My phone'},
})) {
  test(`the guides for ${name}`, async ({page}) => {
    await openApp(page);
    await startInspection(page, choices);
    await pressControl(page, 'Skip');
    for (const kind of ['activation-lock', 'find-my', 'carrier-lock']) {
      await captureScreen(page, `identity-${kind}-${name}`);
      await pressControl(page, 'Yes');
    }
    await captureScreen(page, `identity-parts-${name}`);
  });
}

test('"Walk away now"', async ({page}) => {
  await openApp(page);
  await startInspection(page);
  await openCheck(page, 'activationLock');
  await pressControl(page, 'No');
  await captureScreen(page, 'identity-walk-away');
});

test('parts that were read', async ({page}) => {
  await openApp(page);
  await startInspection(page, {phone: 'This phone'});
  await openCheck(page, 'parts');
  await chooseSample(page, 'No repairs');
  await page.getByText('No parts history in this image').waitFor();
  await captureScreen(page, 'identity-parts-none');
  await chooseSample(page, 'Unknown display');
  await page.getByText('Confirm parts').waitFor();
  await captureScreen(page, 'identity-parts-read');
  await pressControl(page, /^Display/);
  await captureScreen(page, 'identity-parts-edit');
});

test('the battery check', async ({page}) => {
  await openApp(page, {cameraScene: 'wornBattery'});
  await startInspection(page);
  await openCheck(page, 'battery');
  await captureScreen(page, 'identity-battery-empty');
  await pressControl(page, 'Take a photo of the page');
  await captureScreen(page, 'identity-capture-camera');
  await pressControl(page, 'Take photo');
  await page.getByText('Below 80%').waitFor();
  await captureScreen(page, 'identity-battery-read');
  await pressControl(page, /^Your image/);
  await page.getByLabel('The image that was read').scrollIntoViewIfNeeded();
  await captureScreen(page, 'identity-battery-image');
  await pressControl(page, /^Battery warning/);
  await captureScreen(page, 'identity-battery-warning');
});

test('photos of the default camera scene', async ({page}) => {
  await openApp(page);
  await startInspection(page);
  await openCheck(page, 'parts');
  await pressControl(page, 'Take a photo of the page');
  await pressControl(page, 'Take photo');
  await page.getByText('Only genuine parts listed').waitFor();
  await captureScreen(page, 'identity-parts-genuine');
  await pressControl(page, 'Confirm parts');
  await pressControl(page, 'Take a photo of the page');
  await pressControl(page, 'Take photo');
  await page.getByText('Healthy', {exact: true}).waitFor();
  await page.getByLabel('Maximum capacity', {exact: true}).fill('100');
  await page.getByText('How worn is the battery?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'identity-battery-healthy');
});

test('a capture that gives no reading', async ({page}) => {
  await openApp(page);
  await startInspection(page);
  await openCheck(page, 'battery');
  await chooseSample(page, 'Blank');
  await page.getByText('We couldn’t read this').waitFor();
  await captureScreen(page, 'identity-capture-unreadable');
  await updateScenario(page, {textRecognition: 'hangs'});
  await pressControl(page, 'Retake');
  await pressControl(page, 'Blank');
  await captureScreen(page, 'identity-capture-reading');
  await page.getByText('Reading took too long').waitFor();
  await captureScreen(page, 'identity-capture-timeout');
  await pressControl(page, 'Enter it by hand');
  await updateScenario(page, {imagePicker: 'fails'});
  await pressControl(page, 'Choose a screenshot');
  await captureScreen(page, 'identity-capture-failed');
});
