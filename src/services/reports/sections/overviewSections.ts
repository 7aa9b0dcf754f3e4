import {lightColors} from '../../../config/designTokens';
import type {ReportCheck, ReportModel} from '../../../domain/report';
import {
  arrangeGrid,
  drawLine,
  drawPanel,
  offsetBlock,
  overlayBlocks,
  padBlock,
  TEXT_STYLES,
} from '../layout/blocks';
import type {Block} from '../layout/blocks';
import {prefixResultMark} from '../layout/marks';
import type {Section} from '../layout/paginate';
import {drawHeading} from './textSections';

const TILE_COLUMN_COUNT = 3;
const TILE_GAP_PT = 5;
const LIST_COLUMN_COUNT = 4;

const TILE_FILLS: Partial<Record<ReportCheck['result'], string>> = {
  pass: lightColors.passTint,
  warn: lightColors.warnTint,
  fail: lightColors.failTint,
};

function drawEntry({result, title}: ReportCheck): Block {
  return prefixResultMark(result, drawLine(title, TEXT_STYLES.cell));
}

function drawTile(check: ReportCheck, widthPt: number): Block {
  const content = offsetBlock(padBlock(drawEntry(check), 5.5), 8);
  const fill = TILE_FILLS[check.result] ?? lightColors.neutralTint;
  return padBlock(drawPanel(content, widthPt, {fill}), TILE_GAP_PT / 2);
}

/** Returns alternative layouts of every result at a glance, tallest first. */
export function buildOverviewSections(
  {checks, tallies}: ReportModel,
  widthPt: number,
): Section[] {
  const tallyLine = drawLine(tallies.map(tally => tally.label).join(' · '), {
    ...TEXT_STYLES.cell,
    anchor: 'end',
  });
  const heading = overlayBlocks([
    drawHeading(`All ${checks.length} checks`),
    offsetBlock(tallyLine, widthPt, 3.5),
  ]);
  const tilePitchPt = (widthPt + TILE_GAP_PT) / TILE_COLUMN_COUNT;
  const tiles = checks.map(check => drawTile(check, tilePitchPt - TILE_GAP_PT));
  const entries = checks.map(check => padBlock(drawEntry(check), 1));
  return [
    arrangeGrid(tiles, TILE_COLUMN_COUNT, tilePitchPt),
    arrangeGrid(entries, LIST_COLUMN_COUNT, widthPt / LIST_COLUMN_COUNT),
    [drawLine('Each result is on the next page.', TEXT_STYLES.caption)],
  ].map(rows => ({heading, rows}));
}
