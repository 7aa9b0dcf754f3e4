import {fixedColors, lightColors} from '../../../config/designTokens';
import {WATERMARK_TEXT} from '../../../config/report';
import type {PaperSize} from '../../device/pdfRenderer';
import {
  drawLabel,
  drawLine,
  drawRule,
  offsetBlock,
  overlayBlocks,
  TEXT_STYLES,
} from './blocks';
import type {Block} from './blocks';
import {drawLogo} from './marks';

const SIDE_MARGIN_PT = 42;
const HEADER_TOP_PT = 30;
const CONTENT_TOP_PT = 80;
const FOOTER_HEIGHT_PT = 36;
const FOOTER_GAP_PT = 10;
/** Left unused, so that rounding in a print engine cannot spill a page. */
const SPARE_HEIGHT_PT = 14;

export interface PageFrame {
  paperSize: PaperSize;
  date: string;
  footerText: string;
  isWatermarked: boolean;
}

export function getContentSize({widthPt, heightPt}: PaperSize): PaperSize {
  const reservedHeightPt =
    CONTENT_TOP_PT + FOOTER_GAP_PT + FOOTER_HEIGHT_PT + SPARE_HEIGHT_PT;
  return {
    widthPt: widthPt - 2 * SIDE_MARGIN_PT,
    heightPt: heightPt - reservedHeightPt,
  };
}

function drawHeader(date: string, widthPt: number): Block {
  const brandStyle = {
    ...TEXT_STYLES.heading,
    sizePt: 15,
    letterSpacingPt: -0.3,
  };
  const kind = drawLabel('Phone inspection report', {
    color: fixedColors.brand,
    anchor: 'end',
  });
  return overlayBlocks([
    drawLogo(26),
    offsetBlock(drawLine('OnceOver', brandStyle), 34, 2.5),
    offsetBlock(kind, widthPt, 2),
    offsetBlock(
      drawLine(date, {...TEXT_STYLES.cell, anchor: 'end'}),
      widthPt,
      12,
    ),
    offsetBlock(drawRule(widthPt, fixedColors.brand, 1.5), 0, 36),
  ]);
}

function drawFooter(text: string, pageLabel: string, widthPt: number): Block {
  const pageLine = drawLine(pageLabel, {...TEXT_STYLES.caption, anchor: 'end'});
  return overlayBlocks([
    drawRule(widthPt),
    offsetBlock(drawLine(text, TEXT_STYLES.caption), 0, 6),
    offsetBlock(pageLine, widthPt, 6),
  ]);
}

function drawWatermark({widthPt, heightPt}: PaperSize): string {
  const {markup} = drawLine(WATERMARK_TEXT, {
    sizePt: 62,
    weight: 'bold',
    color: lightColors.text,
    anchor: 'middle',
  });
  return `<g transform="translate(${widthPt / 2} ${heightPt / 2}) rotate(-40) translate(0 -44)" fill-opacity="0.1">${markup}</g>`;
}

/**
 * A page is one SVG that scales to the paper's width. That makes it independent
 * of each platform's CSS length, and its fills print where backgrounds do not.
 */
export function renderPage(
  content: Block,
  pageLabel: string,
  {paperSize, date, footerText, isWatermarked}: PageFrame,
): string {
  const {widthPt} = getContentSize(paperSize);
  const pageHeightPt = paperSize.heightPt - SPARE_HEIGHT_PT;
  const {markup} = overlayBlocks([
    offsetBlock(drawHeader(date, widthPt), SIDE_MARGIN_PT, HEADER_TOP_PT),
    offsetBlock(content, SIDE_MARGIN_PT, CONTENT_TOP_PT),
    offsetBlock(
      drawFooter(footerText, pageLabel, widthPt),
      SIDE_MARGIN_PT,
      pageHeightPt - FOOTER_HEIGHT_PT,
    ),
  ]);
  const watermark = isWatermarked ? drawWatermark(paperSize) : '';
  return `<section><svg viewBox="0 0 ${paperSize.widthPt} ${pageHeightPt}">${markup}${watermark}</svg></section>`;
}
