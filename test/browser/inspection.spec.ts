import {expect, test} from '@playwright/test';
import {
  findAccessibilityViolations,
  openApp,
  pressControl,
  startInspection,
} from './pageActions';

const IMEI = '490154203237518';
const ENTRANCE_DURATION_MS = 500;

/** Waits for the screen that shows `text`, and scans it for accessibility violations. */
async function expectScreen(page, text) {
  await expect(
    page.getByText(text).filter({visible: true}).last(),
  ).toBeVisible();
  await page.waitForTimeout(ENTRANCE_DURATION_MS);
  expect
    .soft(await findAccessibilityViolations(page), `Accessibility of "${text}"`)
    .toEqual([]);
}

async function passTests(page, firstStep, lastStep) {
  for (let step = firstStep; step <= lastStep; step += 1) {
    await expectScreen(page, `Test ${step} of 15`);
    await pressControl(page, 'Pass');
  }
}

test('a whole inspection survives a reload and ends in a saved report and a PDF', async ({
  page,
}) => {
  test.slow();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  await openApp(page);
  await expectScreen(page, 'No inspections yet');
  await startInspection(page, {title: 'Station meeting', price: '420'});

  await expectScreen(page, 'Check 1 of 6');
  await page.getByLabel('On the tray or box', {exact: true}).fill(IMEI);
  await page.getByLabel('Settings › General › About', {exact: true}).fill(IMEI);
  await pressControl(page, 'Confirm');
  for (const step of [2, 3, 4]) {
    await expectScreen(page, `Check ${step} of 6`);
    await pressControl(page, 'Yes');
  }
  await expectScreen(page, 'Check 5 of 6');
  await pressControl(page, 'No repairs listed');
  await expectScreen(page, 'Check 6 of 6');
  await page.getByLabel('Maximum capacity', {exact: true}).fill('76');
  await pressControl(page, 'Confirm and start the tests');
  await passTests(page, 1, 8);

  await expect(page.getByText('Test 9 of 15', {exact: true})).toBeVisible();
  await page.reload();
  await pressControl(page, /^Continue “Station meeting”/);
  await passTests(page, 9, 15);

  await expectScreen(page, '$399');
  await pressControl(page, 'Save report');
  await pressControl(page, 'Done');
  await pressControl(page, /^Station meeting, .*Negotiate$/);
  await expectScreen(page, '$399');
  await pressControl(page, 'Export PDF');
  await expect(page.getByRole('link', {name: 'Download PDF'})).toBeVisible();
  expect(pageErrors).toEqual([]);
});

for (const [entry, text] of [
  ['New Inspection', 'Whose phone is it?'],
  ['Upgrade', 'Billed every week'],
  ['Settings', 'Delete all data'],
]) {
  test(`the screen behind "${entry}" has no serious accessibility violation`, async ({
    page,
  }) => {
    await openApp(page);
    await pressControl(page, entry);
    await expectScreen(page, text);
  });
}
