import {test} from '@playwright/test';
import {buildSampleRecord} from '../../dev/fakes/sampleRecords';
import {pressControl, seedDraft, updateScenario} from '../browser/pageActions';
import {captureScreen} from './captureScreen';

async function openHome(page, inspectionFields = {}) {
  const record = buildSampleRecord('negotiate');
  Object.assign(record.inspection, inspectionFields);
  await seedDraft(page, record);
  await page.getByRole('button', {name: /^iPhone 13 Pro/}).waitFor();
}

test('report while it loads', async ({page}) => {
  await openHome(page);
  await page.evaluate(() => {
    window.preview.services.database.query = () => new Promise(() => {});
  });
  await pressControl(page, /^iPhone 13 Pro/);
  await captureScreen(page, 'report-loading');
});

test('report that cannot be read', async ({page}) => {
  await openHome(page);
  await page.evaluate(() => {
    window.preview.services.database.query = () =>
      Promise.reject(new Error('disk I/O error'));
  });
  await pressControl(page, /^iPhone 13 Pro/);
  await captureScreen(page, 'report-read-failed');
});

test('export and write failures with long text', async ({page}) => {
  await openHome(page, {
    title: `iPhone 13 Pro ${'W'.repeat(46)}`,
    notes: 'Scratch on the frame near the buttons. '.repeat(120),
  });
  await pressControl(page, /^iPhone 13 Pro/);
  await updateScenario(page, {pdfRendering: 'fails', diskSpace: 'full'});
  await pressControl(page, 'Export PDF');
  await page.getByRole('button', {name: 'Retry export'}).waitFor();
  await captureScreen(page, 'report-export-failed');
  await updateScenario(page, {pdfRendering: 'hangs'});
  await pressControl(page, 'Share');
  await captureScreen(page, 'report-exporting');
  await pressControl(page, 'Edit notes');
  await pressControl(page, 'Save');
  await captureScreen(page, 'report-notes-failed');
});
