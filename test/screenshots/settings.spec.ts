import {test} from '@playwright/test';
import {
  openApp,
  openCheck,
  press,
  startInspection,
} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

async function openSettings(page, scenario = {}) {
  await openApp(page, scenario);
  await press(page, 'Settings');
}

test('a subscriber', async ({page}) => {
  await openSettings(page, {
    subscription: 'annualTrial',
    locale: 'en-GB',
    locationPermission: 'blocked',
    bluetoothPermission: 'notAsked',
  });
  await captureScreen(page, 'settings-premium');
  await press(page, /^Restore purchases/);
  await captureScreen(page, 'settings-restored');
});

test('permissions on android-11', async ({page}) => {
  await openSettings(page, {phone: 'pixel', androidVersion: '11'});
  await captureScreen(page, 'settings-android-11');
});

test('theme and deletion', async ({page}) => {
  await openSettings(page, {savedData: 'few'});
  await captureScreen(page, 'settings-free');
  await press(page, /^Theme/);
  await captureScreen(page, 'settings-theme');
  await press(page, 'System', 'radio');
  await press(page, /^Delete all data/);
  await captureScreen(page, 'settings-delete');
  await press(page, 'Delete everything');
  await page.getByText(/^OnceOver \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-deleted');
});

test('legal texts', async ({page}) => {
  await openSettings(page);
  for (const title of ['Privacy', 'Terms']) {
    await press(page, new RegExp(`^${title}`));
    await captureScreen(page, `legal-${title.toLowerCase()}`);
    await press(page, 'Back');
  }
  await press(page, /^Licences/);
  await captureScreen(page, 'legal-licences');
  await press(page, /^ISC/);
  await captureScreen(page, 'legal-licence-text');
});

test('the permission prompt', async ({page}) => {
  await openApp(page, {
    phone: 'pixel',
    cameraPermission: 'notAsked',
    permissionDialog: 'refuse',
  });
  await startInspection(page, {phone: 'This phone', isQuick: true});
  await openCheck(page, 'frontCamera');
  await captureScreen(page, 'permission-not-asked');
  await press(page, 'Continue to the camera permission');
  await captureScreen(page, 'permission-denied');
  await press(page, 'Ask again');
  await captureScreen(page, 'permission-blocked');
});

test('a restricted permission', async ({page}) => {
  await openApp(page, {cameraPermission: 'restricted'});
  await startInspection(page, {phone: 'This phone'});
  await openCheck(page, 'frontCamera');
  await captureScreen(page, 'permission-restricted');
});
