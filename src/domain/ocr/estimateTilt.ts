import {PAGE_LAYOUT} from '../../config/ocr';
import {measureGap, removeTilt} from './geometry';
import type {PositionedLine} from './geometry';
import type {TextLine} from './types';

/** Lets the margins decide on a page without side-by-side lines. */
const BASE_ROW_SCORE = 0.1;
/** Straight margins outweigh an angle that pairs labels with the adjacent row. */
const MARGIN_WEIGHT = 2;
/** Any two lines are level at some angle, so one pair is no evidence of tilt. */
const UPRIGHT_BONUS = 1.05;

/** Scales the score of an angle at which the text would not fit its frames. */
const IMPLAUSIBLE_ANGLE_FACTOR = 0.6;

const CANDIDATE_ANGLES_DEG = Array.from(
  {length: 2 * PAGE_LAYOUT.maxTiltDeg + 1},
  (_, index) => index - PAGE_LAYOUT.maxTiltDeg,
);

/** Adds up to 1 for each pair of side-by-side lines, by how level it is. */
export function scoreRows(lines: PositionedLine[], textHeight: number): number {
  const tolerance = PAGE_LAYOUT.rowTolerance * textHeight;
  let score = 0;
  for (let index = 1; index < lines.length; index++) {
    const offset = lines[index].centerY - lines[index - 1].centerY;
    if (offset < tolerance && measureGap(lines[index], lines[index - 1]) > 0) {
      score += 1 - offset / tolerance;
    }
  }
  return score;
}

/** Adds up to 1 for each pair of `edges`, by how closely it lies on one margin. */
function scoreEdges(edges: number[], textHeight: number): number {
  const tolerance = PAGE_LAYOUT.marginTolerance * textHeight;
  const sortedEdges = new Float64Array(edges).sort();
  let score = 0;
  let startIndex = 0;
  let windowSum = 0;
  sortedEdges.forEach((edge, index) => {
    while (edge - sortedEdges[startIndex] > tolerance) {
      windowSum -= sortedEdges[startIndex++];
    }
    const pairCount = index - startIndex;
    score += pairCount - (pairCount * edge - windowSum) / tolerance;
    windowSum += edge;
  });
  return score;
}

function scoreMargins(lines: PositionedLine[], textHeight: number): number {
  const leftEdges = lines.map(line => line.left);
  const rightEdges = lines.map(line => line.right);
  return scoreEdges(leftEdges, textHeight) + scoreEdges(rightEdges, textHeight);
}

/** A tilted line has a tall frame, so the flattest frame bounds the tilt. */
function getFrameLimitDeg(lines: readonly TextLine[]): number {
  const minSlope = lines.reduce(
    (slope, {frame}) => Math.min(slope, frame.height / frame.width),
    1,
  );
  return (Math.atan(minSlope) * 180) / Math.PI;
}

/**
 * Returns the clockwise tilt in degrees at which the rows of `lines` are most
 * level and their margins straightest. Each candidate angle costs O(n log n).
 */
export function estimateTilt(
  lines: readonly TextLine[],
  textHeight: number,
): number {
  const candidates = CANDIDATE_ANGLES_DEG.map(degrees => {
    const positionedLines = removeTilt(lines, degrees);
    return {
      degrees,
      rowScore: scoreRows(positionedLines, textHeight),
      marginScore: scoreMargins(positionedLines, textHeight),
    };
  });
  const marginScores = candidates.map(({marginScore}) => marginScore);
  const minMarginScore = Math.min(...marginScores);
  const marginRange = Math.max(...marginScores) - minMarginScore || 1;
  const limitDeg = getFrameLimitDeg(lines);

  const scores = candidates.map(({degrees, rowScore, marginScore}) => {
    const straightness = (marginScore - minMarginScore) / marginRange;
    const plausibility =
      Math.abs(degrees) > limitDeg ? IMPLAUSIBLE_ANGLE_FACTOR : 1;
    const bonus = degrees === 0 ? UPRIGHT_BONUS : 0;
    return (
      (rowScore + BASE_ROW_SCORE) *
        (1 + MARGIN_WEIGHT * straightness) *
        plausibility +
      bonus
    );
  });
  return CANDIDATE_ANGLES_DEG[scores.indexOf(Math.max(...scores))] ?? 0;
}
