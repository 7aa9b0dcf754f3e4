import escapeHtml from 'escape-html';
import {splitHtmlPages} from '../../../../dev/fakes/fakePdfRenderer';
import {buildSampleRecord} from '../../../../dev/fakes/sampleRecords';
import {buildInspection} from '../../../../test/builders/buildInspection';
import {
  buildWorstCaseRecord,
  HOSTILE_TITLE,
} from '../../../../test/builders/buildWorstCaseRecord';
import {PAPER_SIZES} from '../../../config/report';
import {buildReportModel} from '../../../domain/report';
import {buildReportHtml} from '../buildReportHtml';

function buildReport(record) {
  const model = buildReportModel(record, 'en-US');
  const {html} = buildReportHtml(model, {
    paperSize: PAPER_SIZES.letter,
    isWatermarked: false,
  });
  const pageTexts = splitHtmlPages(html).map(page =>
    page.replace(/(<[^>]+>)+/g, ' '),
  );
  return {model, html, pageTexts};
}

describe('page one', () => {
  it.each([
    'Negotiate',
    'iPhone 13 Pro',
    '49 015420 323751 8',
    'Jan 10, 2027',
    '$420',
    '$378',
    'Battery at 76%',
    '−5%',
    'Not verified Haptics',
  ])('shows %s', expectedText => {
    expect(buildReport(buildSampleRecord('negotiate')).pageTexts[0]).toContain(
      expectedText,
    );
  });

  it('lists every finding when everything has failed', () => {
    const {model, pageTexts} = buildReport(buildWorstCaseRecord());

    const missingFindings = model.findings.filter(
      ({title}) => !pageTexts[0].includes(title),
    );

    expect(model.findings.length).toBeGreaterThan(30);
    expect(missingFindings).toEqual([]);
  });
});

describe('the later pages', () => {
  it('show each check with its result', () => {
    const {model, pageTexts} = buildReport(buildSampleRecord('negotiate'));
    const text = pageTexts.slice(1).join(' ');

    expect(
      model.checks.filter(
        ({title, resultLabel}) => !text.includes(`${title} ${resultLabel}`),
      ),
    ).toEqual([]);
  });

  it.each(['Speaker response', 'Before you pay'])(
    'show "%s" only when there is something to show',
    heading => {
      expect(buildReport(buildSampleRecord('negotiate')).html).toContain(
        heading,
      );
      expect(buildReport(buildSampleRecord('buy')).html).not.toContain(heading);
    },
  );

  it('show an unanswered checklist item as not verified', () => {
    const {pageTexts} = buildReport(buildSampleRecord('negotiate'));

    expect(pageTexts.at(-1)).toContain('Phone call Not verified Cable');
  });

  it('leave the limitations to page one when they would add a page', () => {
    const {pageTexts} = buildReport(buildSampleRecord('buy'));

    expect(pageTexts).toEqual([
      expect.stringContaining('What this report cannot tell you'),
      expect.stringContaining('Hardware tests'),
    ]);
  });

  it('keep every line of notes that span pages', () => {
    const lines = Array.from({length: 300}, (_, index) => `line-${index}`);

    const {html} = buildReport(buildInspection({notes: lines.join('\n')}));

    expect(html.match(/line-\d+/g)).toEqual(lines);
  });

  it('add no pages for blank lines', () => {
    const notes = `First${'\n'.repeat(4990)}Last`;

    const {pageTexts} = buildReport(buildInspection({notes}));

    expect(pageTexts.length).toBeLessThanOrEqual(3);
  });
});

describe('the document', () => {
  it('keeps markup in the title and the notes as text', () => {
    const {html} = buildReport(
      buildInspection({title: HOSTILE_TITLE, notes: HOSTILE_TITLE}),
    );

    expect(html).not.toContain('<script');
    expect(html).toContain(`>${escapeHtml(HOSTILE_TITLE)}</text>`);
  });

  it.each([
    ['title', '13 آيفون Pro!'],
    ['notes', 'המוכר הסכים ל-iPhone במחיר 380.'],
  ])('lays out a right-to-left %s from the right', (field, text) => {
    const {html} = buildReport(buildInspection({[field]: text}));

    expect(html).toContain(`text-anchor="end">\u202b${text}\u202c</text>`);
  });

  it('keeps a left-to-right note that quotes Arabic on the left', () => {
    const notes = 'Bought at سوق الجمعة';

    const {html} = buildReport(buildInspection({notes}));

    expect(html).toContain(`text-anchor="start">${notes}</text>`);
  });

  it('forbids scripts and network requests', () => {
    expect(buildReport(buildInspection()).html).toContain("default-src 'none'");
  });
});
