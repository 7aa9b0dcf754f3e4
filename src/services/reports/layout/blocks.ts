import escapeHtml from 'escape-html';
import {lightColors} from '../../../config/designTokens';
import {wrapText} from './textMetrics';
import type {Font} from './textMetrics';

/** SVG markup of a known height, drawn from the origin. One unit is one point. */
export interface Block {
  heightPt: number;
  markup: string;
}

export interface TextStyle extends Font {
  color: string;
  letterSpacingPt?: number;
  anchor?: 'start' | 'middle' | 'end';
}

const LINE_HEIGHT_RATIO = 1.42;
/** Centres Inter's capitals in the line box. */
const BASELINE_RATIO = 1.07;

const {text: textColor, secondaryText: secondaryColor} = lightColors;

export const TEXT_STYLES = {
  title: {sizePt: 21, weight: 'bold', color: textColor},
  heading: {sizePt: 12, weight: 'bold', color: textColor},
  strong: {sizePt: 10, weight: 'bold', color: textColor},
  body: {sizePt: 10, weight: 'regular', color: textColor},
  cellTitle: {sizePt: 8.5, weight: 'bold', color: textColor},
  cell: {sizePt: 8.5, weight: 'regular', color: textColor},
  caption: {sizePt: 8, weight: 'regular', color: secondaryColor},
  label: {
    sizePt: 7,
    weight: 'bold',
    color: secondaryColor,
    letterSpacingPt: 0.5,
  },
} as const satisfies Record<string, TextStyle>;

/** Long notes draw thousands of lines in one style. */
const openingTagCache = new WeakMap<TextStyle, string>();

function getOpeningTag(style: TextStyle): string {
  let tag = openingTagCache.get(style);
  if (!tag) {
    const {
      sizePt,
      weight,
      color,
      letterSpacingPt = 0,
      anchor = 'start',
    } = style;
    tag = `<text y="${sizePt * BASELINE_RATIO}" font-size="${sizePt}" font-weight="${weight === 'bold' ? 700 : 400}" fill="${color}" letter-spacing="${letterSpacingPt}" text-anchor="${anchor}">`;
    openingTagCache.set(style, tag);
  }
  return tag;
}

/** The only place where text enters a page, so all of it is escaped. */
export function drawLine(text: string, style: TextStyle): Block {
  return {
    heightPt: Math.round(style.sizePt * LINE_HEIGHT_RATIO),
    markup: `${getOpeningTag(style)}${escapeHtml(text)}</text>`,
  };
}

/** Empty or null `text` gives a block without height. */
export function drawParagraph(
  text: string | null,
  style: TextStyle,
  widthPt: number,
): Block {
  const lines = wrapText(text ?? '', style, widthPt);
  return stackBlocks(lines.map(line => drawLine(line, style)));
}

export function drawLabel(text: string, overrides?: Partial<TextStyle>): Block {
  return drawLine(text.toUpperCase(), {...TEXT_STYLES.label, ...overrides});
}

export function drawRule(
  widthPt: number,
  color = lightColors.border,
  heightPt = 0.75,
): Block {
  return {
    heightPt,
    markup: `<rect width="${widthPt}" height="${heightPt}" fill="${color}"/>`,
  };
}

export function createSpacer(heightPt: number): Block {
  return {heightPt, markup: ''};
}

export function offsetBlock(block: Block, leftPt: number, topPt = 0): Block {
  return {
    heightPt: topPt + block.heightPt,
    markup: `<g transform="translate(${leftPt} ${topPt})">${block.markup}</g>`,
  };
}

export function padBlock(block: Block, paddingPt: number): Block {
  return {
    ...offsetBlock(block, 0, paddingPt),
    heightPt: block.heightPt + 2 * paddingPt,
  };
}

/** Draws `blocks` from the same origin; later ones cover earlier ones. */
export function overlayBlocks(blocks: readonly Block[]): Block {
  return {
    heightPt: Math.max(0, ...blocks.map(block => block.heightPt)),
    markup: blocks.map(block => block.markup).join(''),
  };
}

/** Draws `blocks` top to bottom, skipping those without height. */
export function stackBlocks(blocks: readonly Block[], gapPt = 0): Block {
  const markups: string[] = [];
  let heightPt = 0;
  for (const block of blocks) {
    if (block.heightPt > 0) {
      const topPt = heightPt > 0 ? heightPt + gapPt : 0;
      markups.push(
        topPt > 0 ? offsetBlock(block, 0, topPt).markup : block.markup,
      );
      heightPt = topPt + block.heightPt;
    }
  }
  return {heightPt, markup: markups.join('')};
}

/** Arranges `cells` left to right and returns one block for each row. */
export function arrangeGrid(
  cells: readonly Block[],
  columnCount: number,
  columnPitchPt: number,
): Block[] {
  return Array.from({length: Math.ceil(cells.length / columnCount)}, (_, row) =>
    overlayBlocks(
      cells
        .slice(row * columnCount, (row + 1) * columnCount)
        .map((cell, column) => offsetBlock(cell, column * columnPitchPt)),
    ),
  );
}

/** Draws `content` on a rounded rectangle that fits its height. */
export function drawPanel(
  content: Block,
  widthPt: number,
  {fill, stroke = fill}: {fill: string; stroke?: string},
): Block {
  return {
    heightPt: content.heightPt,
    markup: `<rect width="${widthPt}" height="${content.heightPt}" rx="10" fill="${fill}" stroke="${stroke}" stroke-width="0.75"/>${content.markup}`,
  };
}
