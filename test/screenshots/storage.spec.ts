import {test} from '@playwright/test';
import {openApp} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

for (const databaseFile of ['corrupt', 'newerVersion', 'unopenable'] as const) {
  test(`database ${databaseFile}`, async ({page}) => {
    await openApp(page, {databaseFile});
    await page.getByRole('button', {name: 'Retry'}).waitFor();
    await captureScreen(page, `storage-${databaseFile}`);
  });
}
