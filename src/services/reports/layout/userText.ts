import {drawLine, offsetBlock} from './blocks';
import type {Block, TextStyle} from './blocks';
import {wrapText} from './textMetrics';

const LETTER = /\p{L}/u;
/** Hebrew, Arabic and the neighbouring scripts, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_EMBEDDING = '\u202b';
const POP_DIRECTIONAL_FORMATTING = '\u202c';

/** As in a text field, the first letter sets the direction of a paragraph. */
function isRightToLeft(paragraph: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(paragraph)?.[0] ?? '');
}

/** Returns one block for each line of a typed paragraph, in its own direction. */
export function drawUserParagraph(
  paragraph: string,
  style: TextStyle,
  widthPt: number,
): Block[] {
  const lines = wrapText(paragraph, style, widthPt);
  if (!isRightToLeft(paragraph)) {
    return lines.map(line => drawLine(line, style));
  }
  const rightAlignedStyle: TextStyle = {...style, anchor: 'end'};
  return lines.map(line =>
    offsetBlock(
      drawLine(
        RIGHT_TO_LEFT_EMBEDDING + line + POP_DIRECTIONAL_FORMATTING,
        rightAlignedStyle,
      ),
      widthPt,
    ),
  );
}
