import {test} from '@playwright/test';
import {buildInspection} from '../builders/buildInspection';
import {pressControl, seedDraft} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

async function openStep(page, key, scenario = {}) {
  const record = buildInspection({
    target: 'thisPhone',
    checks: {[key]: 'pending'},
  });
  await seedDraft(page, record, scenario);
  await pressControl(page, /^Continue “/);
}

const STATES = [
  ['front-live', 'frontCamera', {}, 'Front · Live'],
  ['ultrawide-live', 'ultrawideCamera', {}, 'Ultrawide · Live'],
  ['telephoto-live', 'telephotoCamera', {}, 'Telephoto · Live'],
  [
    'telephoto-by-zoom',
    'telephotoCamera',
    {phone: 'pixel'},
    'Telephoto · Live',
  ],
  ['unsupported', 'telephotoCamera', {phone: 'iphone'}, 'Result: Unsupported'],
  [
    'hidden-lens',
    'ultrawideCamera',
    {phone: 'budgetAndroid'},
    'Result: Unsupported',
  ],
  ['missing-lens', 'telephotoCamera', {camera: 'missingLens'}, 'Result: Warn'],
  ['empty-list', 'wideCamera', {camera: 'emptyList'}, 'No camera was found'],
  ['failed', 'wideCamera', {camera: 'failsToOpen'}, 'The camera did not start'],
  ['starting', 'wideCamera', {camera: 'noFrames'}, 'Take photo'],
  ['blocked', 'frontCamera', {cameraPermission: 'blocked'}, 'Open Settings'],
  ['flashlight-absent', 'flashlight', {camera: 'noFlashlight'}, 'Result: Warn'],
];

for (const [name, key, scenario, expectedText] of STATES) {
  test(`camera ${name}`, async ({page}) => {
    await openStep(page, key, scenario);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, `camera-${name}`);
  });
}

test('camera photo', async ({page}) => {
  await openStep(page, 'wideCamera');
  await pressControl(page, /Tap to focus/);
  await captureScreen(page, 'camera-wide-live');
  await pressControl(page, 'Take photo');
  await page.getByText('Tap to zoom in').waitFor();
  await captureScreen(page, 'camera-photo');
  await pressControl(page, /^Test photo/);
  await captureScreen(page, 'camera-photo-magnified');
});

test('camera photo failure', async ({page}) => {
  await openStep(page, 'wideCamera', {camera: 'photoFails'});
  await pressControl(page, 'Take photo');
  await page.getByText('The photo was not taken').waitFor();
  await captureScreen(page, 'camera-photo-failed');
});

test('camera flashlight', async ({page}) => {
  await openStep(page, 'flashlight');
  await page.getByText('Turn it off').waitFor();
  await captureScreen(page, 'camera-flashlight-on');
  await pressControl(page, 'Turn it off');
  await captureScreen(page, 'camera-flashlight-off');
});
