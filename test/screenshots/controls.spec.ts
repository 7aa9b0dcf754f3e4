import {test} from '@playwright/test';
import {BUTTON_TIMEOUT_MS} from '../../src/config/controls';
import {pressControl, seedDraft} from '../browser/pageActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

async function openStep(page, testKey, phoneFamily, scenario = {}) {
  const record = buildInspection({
    target: 'thisPhone',
    phoneFamily,
    checks: {[testKey]: 'pending'},
  });
  await seedDraft(page, record, scenario);
  await pressControl(page, /^Continue “/);
  await page.getByText(/^Test \d+ of 15/).waitFor();
}

async function pressButtons(page, ...buttons) {
  for (const button of buttons) {
    await page.evaluate(
      name => window.preview.services.deviceControls.pressButton(name),
      button,
    );
  }
}

test('buttons on an iPhone', async ({page}) => {
  await openStep(page, 'buttons', 'iphone');
  await captureScreen(page, 'buttons-waiting');
  await pressButtons(page, 'volumeDown', 'volumeUp');
  await captureScreen(page, 'buttons-power');
  await pressButtons(page, 'power');
  await captureScreen(page, 'buttons-pass');
});

test('a dead power button on a Pixel', async ({page}) => {
  await page.clock.install();
  await openStep(page, 'buttons', 'pixel', {
    phone: 'pixel',
    deadButton: 'power',
  });
  await pressButtons(page, 'volumeDown', 'volumeUp', 'power');
  await page.getByText('Press power').waitFor();
  await page.clock.fastForward(BUTTON_TIMEOUT_MS);
  await page.getByText('Could not be confirmed').waitFor();
  await captureScreen(page, 'buttons-unconfirmed');
});

test('haptics', async ({page}) => {
  await openStep(page, 'haptics', 'iphone');
  await pressControl(page, 'Play Light');
  await captureScreen(page, 'haptics-light');
  await pressControl(page, 'Play Double');
  await captureScreen(page, 'haptics-double');
});
