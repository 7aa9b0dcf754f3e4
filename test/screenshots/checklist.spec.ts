import {test} from '@playwright/test';
import {CHECKLIST_ITEMS} from '../../src/domain/checklist/checklistItems';
import {
  openApp,
  pressControl,
  seedDraft,
  updateScenario,
} from '../browser/pageActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

async function openChecklist(page, options) {
  await seedDraft(page, buildInspection({status: 'completed', ...options}));
  await pressControl(page, /^Continue/);
  await pressControl(page, /^Before you/);
}

for (const [mode, phoneFamily] of [
  ['buying', 'iphone'],
  ['own', 'samsung'],
]) {
  test(`checklist in ${mode} mode`, async ({page}) => {
    await openChecklist(page, {mode, phoneFamily});
    await captureScreen(page, `checklist-${mode}-0-list`);
    await pressControl(page, 'Start the checks');
    for (const [index, {key}] of CHECKLIST_ITEMS.entries()) {
      await captureScreen(page, `checklist-${mode}-${index + 1}-${key}`);
      await pressControl(page, key === 'voiceCall' ? 'No' : 'Yes');
    }
    await captureScreen(page, `checklist-${mode}-9-answered`);
  });
}

test('checklist on this phone', async ({page}) => {
  await openChecklist(page, {
    target: 'thisPhone',
    phoneFamily: 'pixel',
    device: {
      model: 'Pixel 8 Pro',
      modelId: 'husky',
      os: 'Android 16',
      storageGb: 128,
    },
  });
  await pressControl(page, /^Model and storage/);
  await captureScreen(page, 'checklist-this-phone-listing');
  await pressControl(page, 'Back');
  await pressControl(page, /^Cable charging/);
  await captureScreen(page, 'checklist-this-phone-unplugged');
  await updateScenario(page, {cable: 'charging'});
  await captureScreen(page, 'checklist-this-phone-charging');
  await pressControl(page, 'Back');
  await pressControl(page, /^Erase and activate/);
  await captureScreen(page, 'checklist-this-phone-erase');
});

test('checklist of a saved report', async ({page}) => {
  await seedDraft(
    page,
    buildInspection({status: 'completed', checks: {imei: 'skipped'}}),
  );
  await pressControl(page, /^Continue/);
  await pressControl(page, 'Save report');
  await pressControl(page, /^Before you/);
  await captureScreen(page, 'checklist-saved');
  await pressControl(page, /^IMEI blacklist/);
  await captureScreen(page, 'checklist-saved-without-imei');
});

test('prepare the meeting', async ({page}) => {
  await openApp(page);
  await pressControl(page, /^Prepare the meeting/);
  await captureScreen(page, 'checklist-meeting');
  await updateScenario(page, {shareOutcome: 'fails'});
  await pressControl(page, 'Send to the seller');
  await page.getByText(/^The share sheet couldn’t be opened/).waitFor();
  await captureScreen(page, 'checklist-meeting-share-failed');
});
