import {expect, test} from '@playwright/test';
import {pressControl, updateScenario} from './pageActions';

test.use({viewport: {width: 1280, height: 900}});

test('an option chosen in the panel applies to the app in the phone frame', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByLabel('Region').selectOption('de-DE');
  const phone = page.frameLocator('iframe');
  await pressControl(phone, 'New Inspection');
  await expect(phone.getByText('€', {exact: true})).toBeVisible();
});

test('the panel shows an option that the phone changed', async ({page}) => {
  await page.goto('/');
  await page.frameLocator('iframe').getByText('No inspections yet').waitFor();
  const [phoneFrame] = page.mainFrame().childFrames();
  await updateScenario(phoneFrame, {cable: 'charging'});
  await expect(page.getByLabel('Cable')).toHaveValue('charging');
});

test('an option chosen while the app launches is applied', async ({page}) => {
  await page.route('**/*.wasm', () => undefined, {times: 1});
  const blockedRequest = page.waitForRequest('**/*.wasm');
  await page.goto('/');
  await blockedRequest;
  await page.getByLabel('Subscription').selectOption('annual');
  await expect(page.frameLocator('iframe').getByText('Premium')).toBeVisible();
});
