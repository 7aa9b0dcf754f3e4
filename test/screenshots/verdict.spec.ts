import {test} from '@playwright/test';
import {buildSampleRecord} from '../../dev/fakes/sampleRecords';
import {buildRecordDelete} from '../../src/services/inspections/recordStatements';
import {
  openApp,
  openVerdict,
  pressControl,
  seedDraft,
  startInspection,
  updateScenario,
} from '../browser/pageActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

const WORN_BATTERY = {battery: {result: 'warn', value: '76%'}};

const VERDICTS = {
  buy: {checks: {flashlight: 'fail', parts: 'skipped'}},
  negotiate: {
    checks: {
      ...WORN_BATTERY,
      parts: {
        result: 'warn',
        details: {parts: [{name: 'Display', status: 'unknown'}]},
      },
    },
  },
  'negotiate-unverified-lock': {
    title: 'Samsung Galaxy S23 Ultra 512 GB, green, from the market stall',
    askingPrice: null,
    checks: {
      ...WORN_BATTERY,
      findMy: 'warn',
      gps: {result: 'warn', isInconclusive: true},
    },
  },
  'walk-away': {
    defaultResult: 'pending',
    checks: {imei: 'pass', activationLock: 'fail'},
  },
  incomplete: {defaultResult: 'skipped'},
};

async function resumeAtVerdict(page, options, scenario) {
  const completion = {
    status: 'completed',
    completedAt: '2027-01-10T14:08:40.000Z',
  };
  await seedDraft(page, buildInspection({...completion, ...options}), scenario);
  await pressControl(page, /^Continue/);
  await page.getByRole('button', {name: 'Save report'}).waitFor();
}

async function scrollTo(page, text) {
  await page
    .getByText(text, {exact: true})
    .last()
    .evaluate(element => element.scrollIntoView());
}

for (const mode of ['buying', 'own']) {
  for (const [name, options] of Object.entries(VERDICTS)) {
    test(`verdict ${name} in ${mode} mode`, async ({page}) => {
      await resumeAtVerdict(page, {...options, mode});
      await captureScreen(page, `verdict-${mode}-${name}`);
    });
  }
}

test('verdict details, save and export', async ({page}) => {
  await resumeAtVerdict(page, {...VERDICTS.negotiate, target: 'thisPhone'});
  await scrollTo(page, 'What to say to the seller');
  await captureScreen(page, 'verdict-negotiation');
  await pressControl(page, /^All 21 checks/);
  await captureScreen(page, 'verdict-breakdown');
  await pressControl(page, 'Close');
  await updateScenario(page, {diskSpace: 'full'});
  await pressControl(page, 'Save report');
  await pressControl(page, 'Export PDF');
  await page.getByRole('button', {name: 'Retry export'}).waitFor();
  await captureScreen(page, 'verdict-write-failed');
  await updateScenario(page, {diskSpace: 'available'});
  await pressControl(page, 'Retry saving');
  await captureScreen(page, 'verdict-saved');
});

test('verdict of a Quick Check', async ({page}) => {
  await openApp(page);
  await startInspection(page, {isQuick: true});
  await openVerdict(page);
  await page.getByRole('button', {name: 'Save report'}).waitFor();
  await pressControl(page, 'Close');
  await captureScreen(page, 'verdict-leave-quick-check');
});

test('saved report', async ({page}) => {
  const record = buildSampleRecord('negotiate');
  record.inspection.notes = 'Agreed on $380 with the box and cable.';
  record.identityChecks[5].sourceImagePath = 'missing.jpg';
  await seedDraft(page, record);
  await pressControl(page, /^iPhone 13 Pro/);
  await captureScreen(page, 'report-top');
  for (const section of [
    'Phone',
    'Identity',
    'Speaker and microphone',
    'Images',
  ]) {
    await scrollTo(page, section);
    await captureScreen(page, `report-${section.split(' ')[0].toLowerCase()}`);
  }
  await pressControl(page, 'Rename or delete');
  await captureScreen(page, 'report-menu');
  await pressControl(page, 'Rename');
  await page.getByLabel('Title', {exact: true}).fill('');
  await pressControl(page, 'Save');
  await captureScreen(page, 'report-rename-error');
  await pressControl(page, 'Close');
  await captureScreen(page, 'report-discard-changes');
  await pressControl(page, 'Discard');
  await pressControl(page, 'Edit notes');
  await captureScreen(page, 'report-notes');
  await pressControl(page, 'Close');
  await pressControl(page, 'Rename or delete');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'report-delete');
});

test('report with an image', async ({page}) => {
  await seedDraft(
    page,
    buildInspection({target: 'thisPhone', checks: {battery: 'pending'}}),
  );
  await pressControl(page, /^Continue/);
  await pressControl(page, 'Choose a screenshot');
  await pressControl(page, 'Battery 76%');
  await page.getByText('Below 80%').first().waitFor();
  await pressControl(page, /^Confirm/);
  await pressControl(page, 'Save report');
  await pressControl(page, 'Done');
  await pressControl(page, /^iPhone 13 Pro/);
  await page.getByText('Hardware tests', {exact: true}).waitFor();
  await scrollTo(page, 'Images');
  await captureScreen(page, 'report-image');
  await pressControl(page, 'Enlarge the Battery page');
  await captureScreen(page, 'report-image-enlarged');
});

test('missing report', async ({page}) => {
  const record = buildSampleRecord('buy');
  await seedDraft(page, record);
  await page.getByRole('button', {name: /^Pixel 8/}).waitFor();
  await page.evaluate(
    statements => window.preview.services.database.executeBatch(statements),
    buildRecordDelete(record.inspection.id),
  );
  await pressControl(page, /^Pixel 8/);
  await captureScreen(page, 'report-missing');
});
