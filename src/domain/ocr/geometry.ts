import type {TextLine} from './types';

/** A line in the coordinates of the page, after its tilt is removed. */
export interface PositionedLine {
  text: string;
  left: number;
  right: number;
  centerY: number;
}

const TEXT_HEIGHT_PER_CHARACTER_WIDTH = 2;

/**
 * Returns the median text height. Tilt inflates `frame.height` and a merged
 * row inflates the character width, so each line contributes the smaller one.
 */
export function estimateTextHeight(lines: readonly TextLine[]): number {
  const heights = Float64Array.from(lines, ({text, frame}) =>
    Math.min(
      frame.height,
      (TEXT_HEIGHT_PER_CHARACTER_WIDTH * frame.width) / text.length,
    ),
  ).sort();
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** Orders lines from top to bottom, then from left to right. */
export function comparePositions(a: PositionedLine, b: PositionedLine): number {
  return a.centerY - b.centerY || a.left - b.left;
}

/** Rotates `lines` by minus `tiltDeg` and sorts them from top to bottom. */
export function removeTilt(
  lines: readonly TextLine[],
  tiltDeg: number,
): PositionedLine[] {
  const cosine = Math.cos((tiltDeg * Math.PI) / 180);
  const sine = Math.sin((tiltDeg * Math.PI) / 180);
  return lines
    .map(({text, frame}) => {
      const x = frame.left + frame.width / 2;
      const y = frame.top + frame.height / 2;
      const centerX = x * cosine + y * sine;
      const halfWidth = frame.width / cosine / 2;
      return {
        text,
        left: centerX - halfWidth,
        right: centerX + halfWidth,
        centerY: y * cosine - x * sine,
      };
    })
    .sort(comparePositions);
}

type Span = Pick<PositionedLine, 'left' | 'right'>;

/** Returns the horizontal distance between two spans; negative when they overlap. */
export function measureGap(first: Span, second: Span): number {
  return Math.max(first.left - second.right, second.left - first.right);
}
