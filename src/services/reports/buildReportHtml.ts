import escapeHtml from 'escape-html';
import reportFonts from '../../assets/fonts/reportFonts.json';
import type {ReportModel} from '../../domain/report';
import type {PaperSize} from '../device/pdfRenderer';
import type {Block} from './layout/blocks';
import {getContentSize, renderPage} from './layout/pageFrame';
import {paginateSections} from './layout/paginate';
import type {Section} from './layout/paginate';
import {
  buildCompactFindingsSection,
  buildFindingsSection,
  buildNotVerifiedSection,
} from './sections/findingSections';
import {buildOverviewSections} from './sections/overviewSections';
import {buildSpeakerSection} from './sections/speakerSection';
import {
  buildChecklistSection,
  buildCheckSections,
} from './sections/tableSections';
import {
  buildLimitationsSection,
  buildTextSection,
} from './sections/textSections';
import {buildVerdictSection} from './sections/verdictSections';

export interface ReportHtmlOptions {
  paperSize: PaperSize;
  isWatermarked: boolean;
}

export interface ReportHtml {
  html: string;
  /** A PDF with any other page count has a page without the page frame. */
  pageCount: number;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

// iOS prints as soon as the page loads; `swap` keeps text visible if a font lags.
function renderFontFace(weight: number, woff2Base64: string): string {
  return `@font-face{font-family:ReportInter;font-weight:${weight};font-display:swap;src:url(data:font/woff2;base64,${woff2Base64}) format("woff2")}`;
}

function renderStyleSheet(): string {
  return [
    renderFontFace(400, reportFonts.regular.woff2Base64),
    renderFontFace(700, reportFonts.bold.woff2Base64),
    '@page{margin:0}',
    'body{margin:0;font-family:ReportInter,-apple-system,sans-serif;font-kerning:none;text-rendering:geometricPrecision;-webkit-text-size-adjust:none}',
    'section{page-break-inside:avoid}',
    'section+section{page-break-before:always}',
    'svg{display:block;width:100%}',
  ].join('');
}

/** Page one always has the verdict, the findings and the gaps; the rest may move to page two. */
function layOutPages(model: ReportModel, contentSize: PaperSize): Block[] {
  const {widthPt, heightPt} = contentSize;
  const fitsOnePage = (sections: Section[]) =>
    paginateSections(sections, heightPt).length === 1;

  const verdict = buildVerdictSection(model, widthPt);
  const notVerified = buildNotVerifiedSection(model, widthPt);
  const fullSummary = [
    verdict,
    buildFindingsSection(model, widthPt),
    notVerified,
  ];
  const summary = fitsOnePage(fullSummary)
    ? fullSummary
    : [verdict, buildCompactFindingsSection(model, widthPt), notVerified];
  const appendix = [
    ...buildCheckSections(model.checks, widthPt),
    buildSpeakerSection(model.speakerBandLevelsDb, widthPt),
    buildChecklistSection(model.checklist, widthPt),
    buildTextSection('Notes', model.notes, widthPt),
  ];

  const explanation = buildTextSection(
    'What this means',
    model.verdict.explanation.join('\n\n'),
    widthPt,
  );
  if (fitsOnePage([...summary, explanation])) {
    summary.push(explanation);
  } else {
    appendix.unshift(explanation);
  }

  // The limitations end the report, unless they would be alone on the last page.
  const limitations = buildLimitationsSection(model.limitations, widthPt);
  const appendixPages = paginateSections(appendix, heightPt);
  const lastPage: Section = {rows: appendixPages.slice(-1)};
  const hasLimitationsOnPageOne =
    !fitsOnePage([lastPage, limitations]) &&
    fitsOnePage([...summary, limitations]);
  const closingSections = hasLimitationsOnPageOne ? [limitations] : [];

  const overview = buildOverviewSections(model, widthPt).find(section =>
    fitsOnePage([...summary, section, ...closingSections]),
  );
  if (overview) {
    summary.push(overview);
  }
  return [
    ...paginateSections([...summary, ...closingSections], heightPt),
    ...appendixPages.slice(0, -1),
    ...paginateSections(
      hasLimitationsOnPageOne ? [lastPage] : [lastPage, limitations],
      heightPt,
    ),
  ];
}

/** Returns a self-contained document without scripts or external resources. */
export function buildReportHtml(
  model: ReportModel,
  {paperSize, isWatermarked}: ReportHtmlOptions,
): ReportHtml {
  const pages = layOutPages(model, getContentSize(paperSize));
  const reference = model.inspectionId.slice(0, 8).toUpperCase();
  const frame = {
    paperSize,
    isWatermarked,
    date: model.date,
    footerText: `Report ${reference} · Verdict: ${model.verdict.label}`,
  };
  const body = pages.map((content, index) =>
    renderPage(content, `Page ${index + 1} of ${pages.length}`, frame),
  );
  const head = [
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>${escapeHtml(model.title)}</title>`,
    `<style>${renderStyleSheet()}</style>`,
  ];
  return {
    html: `<!DOCTYPE html><html lang="en"><head>${head.join('')}</head><body>${body.join('')}</body></html>`,
    pageCount: pages.length,
  };
}
