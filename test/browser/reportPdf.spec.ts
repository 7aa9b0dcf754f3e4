import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {printPdf, readPdfPages} from '../../dev/server/printPdf.mts';
import {PAPER_SIZES, WATERMARK_TEXT} from '../../src/config/report';
import {buildReportModel} from '../../src/domain/report';
import {buildReportHtml} from '../../src/services/reports/buildReportHtml';
import {
  buildWorstCaseRecord,
  HOSTILE_TITLE,
} from '../builders/buildWorstCaseRecord';
import {openApp, pressControl} from './pageActions';

const LONG_NOTES = 'Scratch on the frame near the buttons. '
  .repeat(130)
  .slice(0, 5000);

const NOTES_CASES = [
  ['5,000 characters of notes', LONG_NOTES, PAPER_SIZES.a4],
  ['5,000 characters without a space', 'W'.repeat(5000), PAPER_SIZES.letter],
  ['notes that are all line breaks', '\n'.repeat(5000), PAPER_SIZES.letter],
  ['a line break after each character', 'x\n'.repeat(2500), PAPER_SIZES.a4],
] as const;

async function printReport(notes, options) {
  const model = buildReportModel(buildWorstCaseRecord(notes), 'en-US');
  const {html, pageCount} = buildReportHtml(model, options);
  const pages = await readPdfPages(await printPdf(html, options.paperSize));
  return {pages, pageCount};
}

for (const [description, notes, paperSize] of NOTES_CASES) {
  test(`every printed page has the watermark, with ${description}`, async () => {
    const {pages, pageCount} = await printReport(notes, {
      paperSize,
      isWatermarked: true,
    });

    expect(pages).toEqual(
      Array(pageCount).fill(expect.stringContaining(WATERMARK_TEXT)),
    );
  });
}

test('no printed page of an unwatermarked report has the watermark', async () => {
  const {pages, pageCount} = await printReport(LONG_NOTES, {
    paperSize: PAPER_SIZES.letter,
    isWatermarked: false,
  });

  expect(pages).toEqual(
    Array(pageCount).fill(expect.not.stringContaining(WATERMARK_TEXT)),
  );
});

test('a title with markup reaches the downloaded PDF as text', async ({
  page,
}) => {
  await openApp(page, {savedData: 'few'});
  await pressControl(page, /^iPhone 13 Pro/);
  await pressControl(page, 'Rename or delete');
  await pressControl(page, /^Rename(,|$)/);
  await page.getByLabel('Title', {exact: true}).fill(HOSTILE_TITLE);
  await pressControl(page, 'Save');
  await page.getByText(HOSTILE_TITLE).last().waitFor();

  await pressControl(page, 'Export PDF');
  const download = page.waitForEvent('download', {timeout: 60_000});
  await page.getByRole('link', {name: 'Download PDF'}).click();

  const [firstPage] = await readPdfPages(
    await readFile(await (await download).path()),
  );
  expect(firstPage).toContain('<script>alert(1)</script>');
});

test('a failed export shows its error without scrolling the report', async ({
  page,
}) => {
  await openApp(page, {savedData: 'few', pdfRendering: 'fails'});
  await pressControl(page, /^iPhone 13 Pro/);

  await pressControl(page, 'Export PDF');

  await expect(
    page.getByRole('button', {name: 'Retry export'}),
  ).toBeInViewport();
  await expect(page.getByRole('heading', {name: 'Negotiate'})).toBeInViewport();
});

test('the print route refuses a request from outside the preview page', async ({
  request,
}) => {
  const response = await request.post('/print-pdf', {
    data: {html: '<p></p>', paperSize: PAPER_SIZES.a4},
  });

  expect(response.status()).toBe(403);
});
