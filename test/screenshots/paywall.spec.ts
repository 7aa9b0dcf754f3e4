import {test} from '@playwright/test';
import {
  openApp,
  openVerdict,
  pressControl,
  startInspection,
  updateScenario,
} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

const TRIAL_BUTTON = 'Start 7-day free trial';

async function openPaywall(page, scenario = {}) {
  await openApp(page, scenario);
  await pressControl(page, 'Upgrade');
}

test('plans', async ({page}) => {
  await openPaywall(page);
  await captureScreen(page, 'paywall-trial');
  await pressControl(page, /^Weekly/, 'radio');
  await captureScreen(page, 'paywall-weekly');
  await openPaywall(page, {store: 'success', locale: 'en-IN'});
  await captureScreen(page, 'paywall-no-trial');
});

test('loading and timeout', async ({page}) => {
  await openPaywall(page, {store: 'slow'});
  await captureScreen(page, 'paywall-loading');
  await page.getByText('The store did not answer').waitFor({timeout: 30_000});
  await captureScreen(page, 'paywall-timeout');
});

for (const store of ['offline', 'unavailable']) {
  test(`${store} store`, async ({page}) => {
    await openPaywall(page, {store});
    await captureScreen(page, `paywall-${store}`);
  });
}

test('purchase outcomes', async ({page}) => {
  await openPaywall(page);
  await pressControl(page, 'Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const store of ['cancelled', 'refused', 'pending']) {
    await updateScenario(page, {store});
    await pressControl(page, TRIAL_BUTTON);
    await captureScreen(page, `paywall-${store}`);
  }
});

test("a blocked save on the seller's phone", async ({page}) => {
  await openApp(page, {savedData: 'few', store: 'sheetOpen'});
  await startInspection(page, {phone: 'This phone'});
  await openVerdict(page);
  await pressControl(page, 'Save report');
  await captureScreen(page, 'paywall-sellers-phone');
  await pressControl(page, TRIAL_BUTTON);
  await captureScreen(page, 'paywall-paying');
  await updateScenario(page, {store: 'trial'});
  await page.getByRole('button', {name: 'Done'}).waitFor();
  await captureScreen(page, 'paywall-success');
});
