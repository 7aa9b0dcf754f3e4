import {test} from '@playwright/test';
import {GRID_ROW_COUNT, RELEASE_TIMEOUT_MS} from '../../src/config/touchGrid';
import {pressControl, seedDraft} from '../browser/pageActions';
import {paintGridRows} from '../browser/touchActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

/** Opens the step with its long timeouts disabled, so that a state lasts for all variants. */
async function openStep(page, key) {
  await seedDraft(
    page,
    buildInspection({target: 'thisPhone', checks: {[key]: 'pending'}}),
  );
  await page.evaluate(maxDelayMs => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs > maxDelayMs ? 0 : startTimer(callback, delayMs);
  }, RELEASE_TIMEOUT_MS);
  await pressControl(page, /^Continue “/);
}

test('dead pixels', async ({page}) => {
  await openStep(page, 'deadPixels');
  await captureScreen(page, 'dead-pixels-slide');
  for (const name of ['White', 'Black', 'Red', 'Green', 'Blue', 'Grey']) {
    await pressControl(page, new RegExp(`^${name} slide`));
  }
  await captureScreen(page, 'dead-pixels-question');
});

test('multitouch while painting', async ({page}) => {
  await openStep(page, 'multitouch');
  await paintGridRows(page, 10, {liftsFingers: false});
  await captureScreen(page, 'multitouch-painting');
});

for (const [name, rowCount] of [
  ['pass', GRID_ROW_COUNT],
  ['dead-zone', GRID_ROW_COUNT - 2],
]) {
  test(`multitouch ${name}`, async ({page}) => {
    await openStep(page, 'multitouch');
    await paintGridRows(page, rowCount);
    await page
      .getByText(name === 'pass' ? 'Result: Pass' : 'Result: Fail')
      .waitFor();
    await captureScreen(page, `multitouch-${name}`);
  });
}
