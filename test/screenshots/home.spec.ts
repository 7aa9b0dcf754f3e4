import {test} from '@playwright/test';
import {openApp, press} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

test('empty Home and Setup', async ({page}) => {
  await openApp(page);
  await page.getByText('No inspections yet').waitFor();
  await captureScreen(page, 'home-empty');
  await press(page, 'New Inspection');
  await captureScreen(page, 'setup-this-phone');
  await press(page, 'Another phone', 'radio');
  await captureScreen(page, 'setup-another-phone');
  await page.getByLabel('Title', {exact: true}).fill('');
  await page.getByLabel('Asking price').fill('250000');
  await press(page, 'Start checks');
  await captureScreen(page, 'setup-errors');
});

test('a used free save', async ({page}) => {
  await openApp(page, {savedData: 'few', cameraPermission: 'blocked'});
  await captureScreen(page, 'home-saved');
  await press(page, 'New Inspection');
  await captureScreen(page, 'setup-free-save-used');
  await page.getByText('Camera access is turned off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setup-permission-blocked');
});

test('search', async ({page}) => {
  await openApp(page, {savedData: 'many', subscription: 'annual'});
  await page.getByLabel('Search saved inspections').fill('pixel');
  await captureScreen(page, 'home-search');
  await page.getByLabel('Search saved inspections').fill('nokia');
  await captureScreen(page, 'home-search-no-match');
});
