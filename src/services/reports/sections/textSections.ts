import {lightColors} from '../../../config/designTokens';
import {
  createSpacer,
  drawLine,
  drawPanel,
  drawParagraph,
  offsetBlock,
  padBlock,
  stackBlocks,
  TEXT_STYLES,
} from '../layout/blocks';
import type {Block} from '../layout/blocks';
import type {Section} from '../layout/paginate';
import {drawUserParagraph} from '../layout/userText';

const PARAGRAPH_GAP_PT = 6;
const PANEL_PADDING_PT = 12;

export function drawHeading(title: string): Block {
  return stackBlocks([drawLine(title, TEXT_STYLES.heading), createSpacer(4)]);
}

/** Keeps single line breaks, and turns any run of blank lines into one gap. */
export function buildTextSection(
  title: string,
  text: string,
  widthPt: number,
): Section {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return {
    heading: drawHeading(title),
    rows: paragraphs.flatMap((paragraph, paragraphIndex) =>
      paragraph
        .split('\n')
        .flatMap(line => drawUserParagraph(line, TEXT_STYLES.body, widthPt))
        .map((row, rowIndex) =>
          paragraphIndex > 0 && rowIndex === 0
            ? offsetBlock(row, 0, PARAGRAPH_GAP_PT)
            : row,
        ),
    ),
  };
}

export function buildLimitationsSection(
  limitations: string,
  widthPt: number,
): Section {
  const text = stackBlocks(
    [
      drawLine('What this report cannot tell you', TEXT_STYLES.strong),
      drawParagraph(
        limitations,
        TEXT_STYLES.cell,
        widthPt - 2 * PANEL_PADDING_PT,
      ),
    ],
    2,
  );
  const content = offsetBlock(padBlock(text, 10), PANEL_PADDING_PT);
  return {rows: [drawPanel(content, widthPt, {fill: lightColors.neutralTint})]};
}
