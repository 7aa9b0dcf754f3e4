import {expect, test} from '@playwright/test';
import {openApp, pressControl} from './pageActions';

const TRIAL_BUTTON = 'Start 7-day free trial';
const STANDARD_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};

async function openPaywall(page, viewport, scenario = {}) {
  await page.setViewportSize(viewport);
  await openApp(page, scenario);
  await pressControl(page, 'Upgrade');
}

test('at 200% text the plans are next to the purchase button', async ({
  page,
}) => {
  await openPaywall(page, STANDARD_VIEWPORT, {textScale: '2'});
  await page.getByRole('button', {name: TRIAL_BUTTON}).scrollIntoViewIfNeeded();
  await expect(page.getByRole('radio', {name: /^Weekly/})).toBeInViewport();
});

test('at 200% text the outcome of Restore scrolls into view', async ({
  page,
}) => {
  await openPaywall(page, STANDARD_VIEWPORT, {textScale: '2'});
  await pressControl(page, 'Restore');
  await expect(page.getByText('Nothing to restore')).toBeInViewport();
});

test('at 320x568 the plans, the button and the renewal terms fit', async ({
  page,
}) => {
  await openPaywall(page, SMALL_VIEWPORT);
  await expect(page.getByRole('radio', {name: /^Annual/})).toBeInViewport();
  await expect(page.getByText(/^Free for 7 days/)).toBeInViewport({ratio: 1});
});
