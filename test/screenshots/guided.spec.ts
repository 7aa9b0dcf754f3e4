import {test} from '@playwright/test';
import {HARDWARE_TESTS} from '../../src/domain/inspection/checks';
import {press, seedDraft, updateScenario} from '../browser/pageActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

function buildDraftAt(stepIndex) {
  const pendingChecks = HARDWARE_TESTS.slice(stepIndex).map(({key}) => [
    key,
    'pending',
  ]);
  return buildInspection({checks: Object.fromEntries(pendingChecks)});
}

test('every guided step', async ({page}) => {
  test.slow();
  await seedDraft(page, buildDraftAt(0));
  await press(page, /^Continue “/);
  for (const {key} of HARDWARE_TESTS) {
    await captureScreen(page, `guided-${key}`);
    await press(page, 'Pass');
  }
});

test("the runner's sheets and errors", async ({page}) => {
  await seedDraft(page, buildDraftAt(13));
  await captureScreen(page, 'home-draft');
  await press(page, 'New Inspection');
  await press(page, 'Start checks');
  await captureScreen(page, 'setup-discard-draft');
  await press(page, 'Keep it');
  await press(page, 'Back');
  await press(page, /^Continue “/);
  await press(page, 'All checks');
  await captureScreen(page, 'runner-overview');
  await press(page, 'Close');
  await press(page, 'Fail');
  await page.getByRole('checkbox', {name: 'Speaker'}).click();
  await captureScreen(page, 'runner-what-failed');
  await updateScenario(page, {diskSpace: 'full'});
  await press(page, 'Record the fault');
  await captureScreen(page, 'runner-write-failed');
});
