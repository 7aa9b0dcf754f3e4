import {expect, test} from '@playwright/test';
import {buildInspection} from '../builders/buildInspection';
import {openApp, pressControl, seedDraft} from './pageActions';

test('the overview opens at the current check', async ({page}) => {
  await seedDraft(page, buildInspection({checks: {audio: 'pending'}}));
  await pressControl(page, /^Continue “/);

  await pressControl(page, 'All checks');

  await expect(page.getByRole('button', {name: /, Now$/})).toBeInViewport({
    ratio: 1,
  });
});

test('the rename sheet focuses its field', async ({page}) => {
  await openApp(page, {savedData: 'few'});
  await pressControl(page, /^Pixel 8, blue/);
  await pressControl(page, 'Rename or delete');

  await pressControl(page, 'Rename');

  await expect(page.getByLabel('Title', {exact: true})).toBeFocused();
});
