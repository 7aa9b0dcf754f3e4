import {lightColors} from '../../../config/designTokens';
import type {CheckResult} from '../../../domain/inspection/types';
import {listRecordedChecklistItems} from '../../../domain/report';
import type {
  ReportCheck,
  ReportChecklist,
  ReportChecklistItem,
} from '../../../domain/report';
import {
  drawLabel,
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
import {prefixResultMark, RESULT_COLORS} from '../layout/marks';
import type {Section} from '../layout/paginate';
import {drawHeading} from './textSections';

const COLUMN_GAP_PT = 10;

interface Column<Item> {
  label: string;
  /** The left edge, as a fraction of the table's width. */
  start: number;
  drawCell(item: Item, widthPt: number): Block;
}

function buildTable<Item>(
  title: string,
  columns: readonly Column<Item>[],
  items: readonly Item[],
  widthPt: number,
): Section {
  function drawRow(
    drawCell: (column: Column<Item>, cellWidthPt: number) => Block,
  ): Block {
    const cells = columns.map((column, index) => {
      const nextColumn = columns[index + 1];
      const leftPt = column.start * widthPt;
      const rightPt = nextColumn
        ? nextColumn.start * widthPt - COLUMN_GAP_PT
        : widthPt;
      return offsetBlock(drawCell(column, rightPt - leftPt), leftPt);
    });
    return padBlock(overlayBlocks(cells), 3.5);
  }

  return {
    heading: stackBlocks([
      drawHeading(title),
      drawRow(column => drawLabel(column.label)),
      drawRule(widthPt, lightColors.secondaryText),
    ]),
    rows: items.map(item =>
      stackBlocks([
        drawRow((column, cellWidthPt) => column.drawCell(item, cellWidthPt)),
        drawRule(widthPt),
      ]),
    ),
  };
}

function drawTitleCell({title}: {title: string}, widthPt: number): Block {
  return drawParagraph(title, TEXT_STYLES.cellTitle, widthPt);
}

function drawResultCell(item: {result: CheckResult; resultLabel: string}) {
  const style = {...TEXT_STYLES.cellTitle, color: RESULT_COLORS[item.result]};
  return prefixResultMark(item.result, drawLine(item.resultLabel, style));
}

function drawEvidenceCell(check: ReportCheck, widthPt: number): Block {
  const componentLines = check.components.map(
    ({title, resultLabel, reading}) =>
      `${title}: ${reading ? `${resultLabel}, ${reading}` : resultLabel}`,
  );
  // No-break spaces keep the digit groups of an IMEI on one line.
  const detail = check.detail?.replace(/(\d) (?=\d)/g, '$1\u00a0') ?? null;
  const attempts = check.attempts > 1 && `${check.attempts} attempts`;
  const provenance = [check.source, attempts].filter(Boolean).join(' · ');
  return stackBlocks([
    drawParagraph(check.reading, TEXT_STYLES.cellTitle, widthPt),
    ...[...componentLines, detail].map(line =>
      drawParagraph(line, TEXT_STYLES.cell, widthPt),
    ),
    drawParagraph(provenance, TEXT_STYLES.caption, widthPt),
  ]);
}

const CHECK_COLUMNS: readonly Column<ReportCheck>[] = [
  {label: 'Check', start: 0, drawCell: drawTitleCell},
  {label: 'Result', start: 0.19, drawCell: drawResultCell},
  {label: 'Reading and source', start: 0.335, drawCell: drawEvidenceCell},
  {
    label: 'Passes when',
    start: 0.645,
    drawCell: (check, widthPt) =>
      drawParagraph(check.threshold, TEXT_STYLES.caption, widthPt),
  },
];

const CHECKLIST_COLUMNS: readonly Column<ReportChecklistItem>[] = [
  {label: 'Check', start: 0, drawCell: drawTitleCell},
  {label: 'Result', start: 0.35, drawCell: drawResultCell},
  {
    label: 'Detail',
    start: 0.51,
    drawCell: (item, widthPt) =>
      drawParagraph(item.caption, TEXT_STYLES.caption, widthPt),
  },
];

export function buildCheckSections(
  checks: readonly ReportCheck[],
  widthPt: number,
): Section[] {
  const identityChecks = checks.filter(check => check.section === 'identity');
  const hardwareTests = checks.filter(check => check.section === 'hardware');
  return [
    buildTable('Identity and locks', CHECK_COLUMNS, identityChecks, widthPt),
    buildTable('Hardware tests', CHECK_COLUMNS, hardwareTests, widthPt),
  ];
}

export function buildChecklistSection(
  checklist: ReportChecklist,
  widthPt: number,
): Section {
  const items = listRecordedChecklistItems(checklist);
  return buildTable(checklist.title, CHECKLIST_COLUMNS, items, widthPt);
}
