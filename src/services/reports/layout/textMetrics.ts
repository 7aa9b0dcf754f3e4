import {splitGraphemes} from 'unicode-segmenter/grapheme';
import reportFonts from '../../../assets/fonts/reportFonts.json';

export type FontWeight = keyof typeof reportFonts;

export interface Font {
  sizePt: number;
  weight: FontWeight;
}

const widthTables: Partial<Record<FontWeight, Map<number, number>>> = {};

/** Maps each UTF-16 code unit of the embedded font to its width in em. */
function getWidthTable(weight: FontWeight): Map<number, number> {
  const {characters, advanceWidths, unitsPerEm} = reportFonts[weight];
  widthTables[weight] ??= new Map(
    advanceWidths.map((width, index) => [
      characters.charCodeAt(index),
      width / unitsPerEm,
    ]),
  );
  return widthTables[weight];
}

/** A generous width, in em, for a code unit that a system font will draw. */
function estimateFallbackWidth(codeUnit: number): number {
  const isCombiningAccent = codeUnit >= 0x300 && codeUnit <= 0x36f;
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  const isSymbol = codeUnit >= 0x2000 && codeUnit < 0x2e80;
  if (isCombiningAccent) {
    return 0;
  }
  if (isSurrogate) {
    return 0.68;
  }
  if (isSymbol) {
    return 1.36;
  }
  return codeUnit < 0x1100 ? 0.8 : 1;
}

/** Returns the width of `text` in points. The style sheet turns kerning off. */
export function measureText(text: string, {sizePt, weight}: Font): number {
  const widthTable = getWidthTable(weight);
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    widthEm += widthTable.get(codeUnit) ?? estimateFallbackWidth(codeUnit);
  }
  return widthEm * sizePt;
}

/** Breaks one paragraph at spaces, and inside a word that is wider than a line. */
export function wrapText(
  text: string,
  font: Font,
  maxWidthPt: number,
): string[] {
  const spaceWidthPt = measureText(' ', font);
  const lines: string[] = [];
  let line = '';
  let lineWidthPt = 0;

  function appendPiece(piece: string, widthPt: number, isNewWord: boolean) {
    const gapPt = isNewWord && line ? spaceWidthPt : 0;
    if (line && lineWidthPt + gapPt + widthPt > maxWidthPt) {
      lines.push(line);
      line = piece;
      lineWidthPt = widthPt;
    } else {
      line += gapPt > 0 ? ` ${piece}` : piece;
      lineWidthPt += gapPt + widthPt;
    }
  }

  for (const word of text.match(/[^ \t\r\n]+/g) ?? []) {
    const wordWidthPt = measureText(word, font);
    if (wordWidthPt <= maxWidthPt) {
      appendPiece(word, wordWidthPt, true);
    } else {
      [...splitGraphemes(word)].forEach((grapheme, index) =>
        appendPiece(grapheme, measureText(grapheme, font), index === 0),
      );
    }
  }
  return line ? [...lines, line] : lines;
}
