import {test} from '@playwright/test';
import {
  openApp,
  openCheck,
  pressControl,
  startInspection,
} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

async function openSettings(page, scenario = {}) {
  await openApp(page, scenario);
  await pressControl(page, 'Settings');
}

test('a subscriber', async ({page}) => {
  await openSettings(page, {
    subscription: 'annualTrial',
    locale: 'en-GB',
    locationPermission: 'blocked',
    bluetoothPermission: 'notAsked',
  });
  await captureScreen(page, 'settings-premium');
  await pressControl(page, /^Restore purchases/);
  await captureScreen(page, 'settings-restored');
});

test('permissions on android-11', async ({page}) => {
  await openSettings(page, {phone: 'pixel', androidVersion: '11'});
  await captureScreen(page, 'settings-android-11');
});

test('theme and deletion', async ({page}) => {
  await openSettings(page, {savedData: 'few'});
  await captureScreen(page, 'settings-free');
  await pressControl(page, /^Theme/);
  await captureScreen(page, 'settings-theme');
  await pressControl(page, 'System', 'radio');
  await pressControl(page, /^Delete all data/);
  await captureScreen(page, 'settings-delete');
  await pressControl(page, 'Delete everything');
  await page.getByText(/^OnceOver \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-deleted');
});

test('legal texts', async ({page}) => {
  await openSettings(page);
  for (const title of ['Privacy', 'Terms']) {
    await pressControl(page, new RegExp(`^${title}`));
    await captureScreen(page, `legal-${title.toLowerCase()}`);
    await pressControl(page, 'Back');
  }
  await pressControl(page, /^Licences/);
  await captureScreen(page, 'legal-licences');
  await pressControl(page, /^ISC/);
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
  await pressControl(page, 'Continue to the camera permission');
  await captureScreen(page, 'permission-denied');
  await pressControl(page, 'Ask again');
  await captureScreen(page, 'permission-blocked');
});

test('a restricted permission', async ({page}) => {
  await openApp(page, {cameraPermission: 'restricted'});
  await startInspection(page, {phone: 'This phone'});
  await openCheck(page, 'frontCamera');
  await captureScreen(page, 'permission-restricted');
});
