import {expect, test} from '@playwright/test';
import {openApp, pressControl} from './pageActions';

test('the price error scrolls into view above the footer', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page);
  await pressControl(page, 'New Inspection');
  await page.getByLabel('Asking price').fill('250000');
  await pressControl(page, 'Start checks');
  await expect(page.getByText(/^The most you can enter/)).toBeInViewport({
    ratio: 0.9,
  });
});
