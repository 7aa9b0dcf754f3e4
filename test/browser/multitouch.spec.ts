import {expect, test} from '@playwright/test';
import {GRID_ROW_COUNT} from '../../src/config/touchGrid';
import {buildInspection} from '../builders/buildInspection';
import {pressControl, seedDraft} from './pageActions';
import {paintGridRows} from './touchActions';

test('painting the grid with two touches proposes Pass', async ({page}) => {
  await seedDraft(
    page,
    buildInspection({target: 'thisPhone', checks: {multitouch: 'pending'}}),
  );
  await pressControl(page, /^Continue “/);
  await paintGridRows(page, GRID_ROW_COUNT);
  await expect(
    page.getByText('Every square responded, with 2 fingers at once.'),
  ).toBeVisible();
});
