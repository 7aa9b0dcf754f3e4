import logo from '../../../assets/brand/logo.json';
import {fixedColors, lightColors} from '../../../config/designTokens';
import type {CheckResult} from '../../../domain/inspection/types';
import {offsetBlock, overlayBlocks} from './blocks';
import type {Block} from './blocks';

const STROKE_STYLE =
  'fill="none" stroke-linecap="round" stroke-linejoin="round"';

export const RESULT_COLORS: Record<CheckResult, string> = {
  pass: lightColors.pass,
  warn: lightColors.warn,
  fail: lightColors.fail,
  skipped: lightColors.neutral,
  pending: lightColors.neutral,
  unsupported: lightColors.neutral,
};

const UNVERIFIED_SHAPE =
  '<circle cx="12" cy="12" r="10" stroke-dasharray="3.4 4.45"/>';

/** Drawn in a 24-unit square. The outlines differ, so greyscale loses nothing. */
const RESULT_SHAPES: Record<CheckResult, string> = {
  pass: '<circle cx="12" cy="12" r="10"/><path d="m7.5 12.5 3 3 6-6.5"/>',
  warn: '<path d="M12 2.5 22.5 21h-21zM12 10v4.2M12 17.6v.1"/>',
  fail: '<path d="M8 2h8l6 6v8l-6 6H8l-6-6V8zM8.5 8.5l7 7M15.5 8.5l-7 7"/>',
  skipped: UNVERIFIED_SHAPE,
  pending: UNVERIFIED_SHAPE,
  unsupported: '<circle cx="12" cy="12" r="10"/><path d="M8 12h8"/>',
};

export function drawResultMark(
  result: CheckResult,
  sizePt: number,
  color = RESULT_COLORS[result],
): Block {
  return {
    heightPt: sizePt,
    markup: `<g transform="scale(${sizePt / 24})" ${STROKE_STYLE} stroke="${color}" stroke-width="2.3">${RESULT_SHAPES[result]}</g>`,
  };
}

export const MARK_INDENT_PT = 15;

/** Puts the mark of `result` to the left of the first line of `text`. */
export function prefixResultMark(result: CheckResult, text: Block): Block {
  return overlayBlocks([
    offsetBlock(drawResultMark(result, 10), 0, 1),
    offsetBlock(text, MARK_INDENT_PT),
  ]);
}

export function drawLogo(sizePt: number): Block {
  const paths = logo.strokes.map(
    ({path, opacity}) => `<path d="${path}" stroke-opacity="${opacity}"/>`,
  );
  return {
    heightPt: sizePt,
    markup: `<g transform="scale(${sizePt / logo.size})"><rect width="${logo.size}" height="${logo.size}" rx="${logo.cornerRadius}" fill="${fixedColors.brand}"/><g ${STROKE_STYLE} stroke="${fixedColors.onBrand}" stroke-width="${logo.strokeWidth}">${paths.join('')}</g></g>`,
  };
}
