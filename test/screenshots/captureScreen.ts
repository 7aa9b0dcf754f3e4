import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import path from 'node:path';
import {
  findAccessibilityViolations,
  updateScenario,
} from '../browser/pageActions';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 500;
const LAYOUT_SETTLE_MS = 80;

const STANDARD_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};

const VARIANTS = [
  {name: 'light', phone: STANDARD_PHONE, colorScheme: 'light', textScale: '1'},
  {name: 'dark', phone: STANDARD_PHONE, colorScheme: 'dark', textScale: '1'},
  {
    name: 'small-light',
    phone: SMALL_PHONE,
    colorScheme: 'light',
    textScale: '1',
  },
  {name: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark', textScale: '1'},
  {
    name: 'large-text',
    phone: STANDARD_PHONE,
    colorScheme: 'light',
    textScale: '2',
  },
] as const;

const sessions = new WeakMap();

/** A screen that is pinned to its end scrolls again after each resize. */
async function waitUntilScrollEnds(page: Page): Promise<void> {
  let previousOffset;
  let offset = null;
  while (offset !== previousOffset) {
    previousOffset = offset;
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    offset = await page.evaluate(() =>
      [...document.querySelectorAll('div')].reduce(
        (sum, view) => sum + view.scrollTop,
        0,
      ),
    );
  }
}

async function applyVariant(
  page: Page,
  {phone, colorScheme, textScale}: (typeof VARIANTS)[number],
): Promise<void> {
  // An override lasts only as long as the session that set it.
  sessions.set(
    page,
    sessions.get(page) ?? (await page.context().newCDPSession(page)),
  );
  await page.setViewportSize({width: phone.width, height: phone.height});
  await sessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', {insets: phone.insets});
  await page.emulateMedia({colorScheme});
  await updateScenario(page, {textScale});
  await waitUntilScrollEnds(page);
}

/** A browser renders text directly inside a `View`, but a phone throws. */
function findTextOutsideText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[class*="css-"]:not([dir], [dir] span, textarea)',
      ),
    ]
      .flatMap(view => [...view.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.textContent),
  );
}

/**
 * Writes `screenshots/<name>.<variant>.png` for each variant of the current screen,
 * and fails the test on a serious accessibility violation. `SCREENSHOT_VARIANTS`
 * limits the run to a comma-separated list of variants.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  await applyVariant(page, VARIANTS[0]);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (const variant of VARIANTS.filter(
    candidate => selectedNames?.includes(candidate.name) ?? true,
  )) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
    });
  }
  await applyVariant(page, VARIANTS[0]);
  expect
    .soft(await findAccessibilityViolations(page), `Accessibility of ${name}`)
    .toEqual([]);
  expect
    .soft(await findTextOutsideText(page), `Text outside <Text> in ${name}`)
    .toEqual([]);
}
