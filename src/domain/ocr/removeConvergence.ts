import {PAGE_LAYOUT} from '../../config/ocr';
import {scoreRows} from './estimateTilt';
import {comparePositions} from './geometry';
import type {PositionedLine} from './geometry';

/** Some slopes level one unrelated pair of lines by chance. */
const MIN_SCORE_GAIN = 1;
const STEP_DEG = 2;

const SLOPES = Array.from(
  {length: (2 * PAGE_LAYOUT.maxConvergenceDeg) / STEP_DEG + 1},
  (_, index) => index * STEP_DEG - PAGE_LAYOUT.maxConvergenceDeg,
).map(degrees => Math.tan((degrees * Math.PI) / 180));

interface RowSlopes {
  topSlope: number;
  bottomSlope: number;
}

/** Once the tilt is removed, some row is level, so the slopes differ in sign. */
const CANDIDATES: RowSlopes[] = SLOPES.flatMap(topSlope =>
  SLOPES.map(bottomSlope => ({topSlope, bottomSlope})),
).filter(({topSlope, bottomSlope}) => topSlope * bottomSlope <= 0);

/** Levels rows whose slope changes linearly from `topSlope` to `bottomSlope`. */
function removeSlopes(
  lines: PositionedLine[],
  {topSlope, bottomSlope}: RowSlopes,
): PositionedLine[] {
  const top = lines[0].centerY;
  const height = lines[lines.length - 1].centerY - top || 1;
  const slopePerPixel = (bottomSlope - topSlope) / height;
  const originX = lines[0].left;
  return lines
    .map(({text, left, right, centerY}) => {
      const slope = topSlope + slopePerPixel * (centerY - top);
      const offsetX = (left + right) / 2 - originX;
      return {text, left, right, centerY: centerY - slope * offsetX};
    })
    .sort(comparePositions);
}

/**
 * Levels the rows of a page that was photographed from one side, where perspective
 * makes them converge. `lines` are the output of `removeTilt`.
 */
export function removeConvergence(
  lines: PositionedLine[],
  textHeight: number,
): PositionedLine[] {
  if (lines.length === 0) {
    return lines;
  }
  let bestLines = lines;
  let bestScore = scoreRows(lines, textHeight) + MIN_SCORE_GAIN;
  for (const slopes of CANDIDATES) {
    const candidateLines = removeSlopes(lines, slopes);
    const score = scoreRows(candidateLines, textHeight);
    if (score > bestScore) {
      bestLines = candidateLines;
      bestScore = score;
    }
  }
  return bestLines;
}
