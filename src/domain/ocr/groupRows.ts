import {PAGE_LAYOUT} from '../../config/ocr';
import {normalizeDigits} from '../text/normalizeDigits';
import {estimateTilt} from './estimateTilt';
import {estimateTextHeight, measureGap, removeTilt} from './geometry';
import type {PositionedLine} from './geometry';
import {removeConvergence} from './removeConvergence';
import type {TextLine} from './types';

/** One visual row of a page, whether OCR returned it as one line or several. */
export interface Row {
  /** The separate phrases of the row, from left to right. */
  cells: string[];
  text: string;
  /** Whether the row lies directly under the previous one, as a stacked value does. */
  isStacked: boolean;
}

/** OCR returns icons, chevrons and dashes as symbols or a single letter. */
const ICON = /^(?:[^\da-z%]*|[a-z]|\(.\))$/i;

/** Settings shows a dash in place of a value that it does not have. */
export const DASH = /(?:^| )[-–—]+$/;

function partitionRows(
  lines: PositionedLine[],
  textHeight: number,
): PositionedLine[][] {
  const rows: PositionedLine[][] = [];
  for (const line of lines) {
    const row = rows[rows.length - 1];
    const isOnRow =
      row !== undefined &&
      line.centerY - row[0].centerY <= PAGE_LAYOUT.rowTolerance * textHeight &&
      measureGap(line, row[0]) > -textHeight;
    if (isOnRow) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

function joinCells(row: PositionedLine[], textHeight: number): string[] {
  const maxGap = PAGE_LAYOUT.maxWordGap * textHeight;
  const cells: string[] = [];
  row.forEach((line, index) => {
    if (index > 0 && measureGap(line, row[index - 1]) < maxGap) {
      cells[cells.length - 1] += ` ${line.text}`;
    } else {
      cells.push(line.text);
    }
  });
  return cells;
}

function isStackedUnder(
  line: PositionedLine,
  upperLine: PositionedLine,
  textHeight: number,
): boolean {
  const maxDistance = PAGE_LAYOUT.maxStackedDistance * textHeight;
  return (
    line.centerY - upperLine.centerY <= maxDistance &&
    measureGap(line, upperLine) < 0
  );
}

/** Returns the rows of a page from top to bottom, by geometry alone. */
export function groupRows(lines: readonly TextLine[]): Row[] {
  const textLines = lines
    .map(({text, frame}) => ({
      text: normalizeDigits(text).replace(/ +/g, ' ').trim(),
      frame,
    }))
    .filter(({text}) => text !== '');
  const wordLines = textLines.filter(
    ({text}) => !ICON.test(text) || DASH.test(text),
  );
  const textHeight = estimateTextHeight(wordLines);
  // An icon beside a label still shows the direction of its row.
  const tiltDeg = estimateTilt(textLines, textHeight);

  const levelLines = removeConvergence(
    removeTilt(wordLines, tiltDeg),
    textHeight,
  );

  return partitionRows(levelLines, textHeight).map((row, index, rows) => {
    const cells = joinCells(row, textHeight);
    return {
      cells,
      text: cells.join(' '),
      isStacked:
        index > 0 && isStackedUnder(row[0], rows[index - 1][0], textHeight),
    };
  });
}
