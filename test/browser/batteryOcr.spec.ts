import {expect, test} from '@playwright/test';
import {buildInspection} from '../builders/buildInspection';
import {pressControl, seedDraft} from './pageActions';

const BATTERY_PAGE_HTML = `
  <body style="margin: 0; padding: 20px; font: 17px sans-serif; background: #f2f2f7">
    <p style="text-align: right">93%</p>
    <h3 style="text-align: center">Battery Health</h3>
    <p style="display: flex; justify-content: space-between; padding: 14px; background: white">
      <span>Maximum Capacity</span><span>76%</span>
    </p>
    <p style="font-size: 13px">The battery is designed to keep 80% of its capacity.</p>
  </body>`;

test('an uploaded PNG that reads "Maximum Capacity 76%" leads to Negotiate', async ({
  browser,
  page,
}) => {
  const settingsPage = await browser.newPage({deviceScaleFactor: 3});
  await settingsPage.setContent(BATTERY_PAGE_HTML);
  const buffer = await settingsPage.screenshot();
  await settingsPage.close();

  await seedDraft(
    page,
    buildInspection({target: 'thisPhone', checks: {battery: 'pending'}}),
  );
  await pressControl(page, /^Continue/);
  await pressControl(page, 'Choose a screenshot');
  await page
    .getByLabel('Upload an image')
    .setInputFiles({name: 'battery.png', mimeType: 'image/png', buffer});

  await expect(page.getByLabel('Maximum capacity')).toHaveValue('76');
  await pressControl(page, 'Confirm');
  await expect(
    page.getByRole('heading', {name: 'Negotiate', exact: true}),
  ).toBeVisible();
});
