import {expect, test} from '@playwright/test';
import {buildInspection} from '../builders/buildInspection';
import {openApp, press, seedDraft} from './pageActions';

test('the overview opens at the current check', async ({page}) => {
  await seedDraft(page, buildInspection({checks: {audio: 'pending'}}));
  await press(page, /^Continue “/);

  await press(page, 'All checks');

  await expect(page.getByRole('button', {name: /, Now$/})).toBeInViewport({
    ratio: 1,
  });
});

test('the rename sheet focuses its field', async ({page}) => {
  await openApp(page, {savedData: 'few'});
  await press(page, /^Pixel 8, blue/);
  await press(page, 'Rename or delete');

  await press(page, 'Rename');

  await expect(page.getByLabel('Title', {exact: true})).toBeFocused();
});
