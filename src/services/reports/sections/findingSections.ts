import type {ReportFinding, ReportModel} from '../../../domain/report';
import {
  arrangeGrid,
  drawLine,
  drawParagraph,
  drawRule,
  offsetBlock,
  overlayBlocks,
  padBlock,
  stackBlocks,
  TEXT_STYLES,
} from '../layout/blocks';
import type {Block} from '../layout/blocks';
import {
  drawResultMark,
  MARK_INDENT_PT,
  prefixResultMark,
} from '../layout/marks';
import type {Section} from '../layout/paginate';
import {drawHeading} from './textSections';

const FINDINGS_TITLE = 'Findings';
const OUTCOME_WIDTH_PT = 84;
const GRID_COLUMN_COUNT = 3;

function describeOutcome({severity, discountPct}: ReportFinding): string {
  if (severity === 'critical') {
    return 'Deal-breaker';
  }
  return discountPct > 0 ? `−${discountPct}%` : '';
}

function drawFindingRow(finding: ReportFinding, widthPt: number): Block {
  const textLeftPt = 24;
  const textWidthPt = widthPt - textLeftPt - OUTCOME_WIDTH_PT;
  const text = stackBlocks([
    drawParagraph(finding.title, TEXT_STYLES.strong, textWidthPt),
    drawParagraph(finding.caption, TEXT_STYLES.caption, textWidthPt),
  ]);
  const outcome = drawLine(describeOutcome(finding), {
    ...TEXT_STYLES.strong,
    anchor: 'end',
  });
  const content = overlayBlocks([
    offsetBlock(drawResultMark(finding.result, 15), 0, 5),
    offsetBlock(text, textLeftPt),
    offsetBlock(outcome, widthPt, 5),
  ]);
  return stackBlocks([drawRule(widthPt), padBlock(content, 4)]);
}

export function buildFindingsSection(
  {findings}: ReportModel,
  widthPt: number,
): Section {
  return {
    heading: drawHeading(FINDINGS_TITLE),
    rows: findings.map(finding => drawFindingRow(finding, widthPt)),
  };
}

/** Titles and discounts only, for more findings than page one has rows for. */
export function buildCompactFindingsSection(
  {findings}: ReportModel,
  widthPt: number,
): Section {
  const pitchPt = widthPt / GRID_COLUMN_COUNT;
  const cells = findings.map(finding => {
    const outcome = describeOutcome(finding).toLowerCase();
    const text = drawParagraph(
      outcome ? `${finding.title} (${outcome})` : finding.title,
      TEXT_STYLES.cell,
      pitchPt - MARK_INDENT_PT - 6,
    );
    return padBlock(prefixResultMark(finding.result, text), 1);
  });
  return {
    heading: drawHeading(FINDINGS_TITLE),
    rows: arrangeGrid(cells, GRID_COLUMN_COUNT, pitchPt),
  };
}

export function buildNotVerifiedSection(
  {notVerified}: ReportModel,
  widthPt: number,
): Section {
  const text = drawParagraph(
    notVerified.map(gap => gap.title).join(', '),
    TEXT_STYLES.cell,
    widthPt - MARK_INDENT_PT,
  );
  return {
    heading: drawHeading('Not verified'),
    rows: notVerified.length > 0 ? [prefixResultMark('skipped', text)] : [],
  };
}
