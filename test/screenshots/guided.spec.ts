import {test} from '@playwright/test';
import {HARDWARE_TESTS} from '../../src/domain/inspection/checks';
import {pressControl, seedDraft, updateScenario} from '../browser/pageActions';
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
  await pressControl(page, /^Continue “/);
  for (const {key} of HARDWARE_TESTS) {
    await captureScreen(page, `guided-${key}`);
    await pressControl(page, 'Pass');
  }
});

test("the runner's sheets and errors", async ({page}) => {
  await seedDraft(page, buildDraftAt(13));
  await captureScreen(page, 'home-draft');
  await pressControl(page, 'New Inspection');
  await pressControl(page, 'Start checks');
  await captureScreen(page, 'setup-discard-draft');
  await pressControl(page, 'Keep it');
  await pressControl(page, 'Back');
  await pressControl(page, /^Continue “/);
  await pressControl(page, 'All checks');
  await captureScreen(page, 'runner-overview');
  await pressControl(page, 'Close');
  await pressControl(page, 'Fail');
  await page.getByRole('checkbox', {name: 'Speaker'}).click();
  await captureScreen(page, 'runner-what-failed');
  await updateScenario(page, {diskSpace: 'full'});
  await pressControl(page, 'Record the fault');
  await captureScreen(page, 'runner-write-failed');
});
