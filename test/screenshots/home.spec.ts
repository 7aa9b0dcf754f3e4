import {test} from '@playwright/test';
import {openApp, pressControl, startInspection} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

test('empty Home and Setup', async ({page}) => {
  await openApp(page);
  await page.getByText('No inspections yet').waitFor();
  await captureScreen(page, 'home-empty');
  await pressControl(page, 'New Inspection');
  await captureScreen(page, 'setup-this-phone');
  await pressControl(page, 'Another phone', 'radio');
  await captureScreen(page, 'setup-another-phone');
  await page.getByLabel('Title', {exact: true}).fill('');
  await page.getByLabel('Asking price').fill('250000');
  await pressControl(page, 'Start checks');
  await captureScreen(page, 'setup-errors');
});

test('a used free save', async ({page}) => {
  await openApp(page, {savedData: 'few'});
  await captureScreen(page, 'home-saved');
  await pressControl(page, 'New Inspection');
  await captureScreen(page, 'setup-free-save-used');
});

test('a blocked permission', async ({page}) => {
  await openApp(page, {cameraPermission: 'blocked'});
  await pressControl(page, /^Quick Check/);
  await captureScreen(page, 'setup-permission-blocked');
});

/** Makes the saved list's query hang or reject from the moment that the app launches. */
function injectListFault(page, fault) {
  return page.addInitScript(listFault => {
    Object.defineProperty(window, 'preview', {
      configurable: true,
      set(preview) {
        Object.defineProperty(window, 'preview', {value: preview});
        const {database} = preview.services;
        const {query} = database;
        database.query = (sql, parameters) => {
          if (!sql.includes('ORDER BY created_at DESC, id DESC')) {
            return query(sql, parameters);
          }
          return listFault === 'failed'
            ? Promise.reject(new Error('disk I/O error'))
            : new Promise(() => undefined);
        };
      },
    });
  }, fault);
}

for (const [fault, text] of [
  ['loading', 'Loading your reports'],
  ['failed', 'Your reports could not be loaded'],
]) {
  test(`the saved list's ${fault} state`, async ({page}) => {
    await injectListFault(page, fault);
    await page.goto('/');
    await page.getByText(text).waitFor();
    await captureScreen(page, `home-${fault}`);
  });
}

test('the error boundary', async ({page}) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.services.deviceInfo.getPhoneIdentity = () => {
      throw new Error('getPhoneIdentity failed');
    };
  });
  await pressControl(page, 'New Inspection');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'error-boundary');
});

test('leaving a Quick Check', async ({page}) => {
  await openApp(page);
  await startInspection(page, {isQuick: true});
  await pressControl(page, 'Back');
  await captureScreen(page, 'leave-quick-check');
});

test('search', async ({page}) => {
  await openApp(page, {savedData: 'many', subscription: 'annual'});
  await page.getByLabel('Search saved inspections').fill('pixel');
  await captureScreen(page, 'home-search');
  await page.getByLabel('Search saved inspections').fill('nokia');
  await captureScreen(page, 'home-search-no-match');
});
