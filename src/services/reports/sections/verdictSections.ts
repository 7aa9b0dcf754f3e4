import {lightColors, verdictColors} from '../../../config/designTokens';
import type {ReportModel, ReportOffer} from '../../../domain/report';
import {VERDICT_RESULTS} from '../../../domain/verdict';
import {
  arrangeGrid,
  createSpacer,
  drawLabel,
  drawLine,
  drawPanel,
  drawParagraph,
  offsetBlock,
  overlayBlocks,
  padBlock,
  stackBlocks,
  TEXT_STYLES,
} from '../layout/blocks';
import type {Block, TextStyle} from '../layout/blocks';
import {drawResultMark} from '../layout/marks';
import type {Section} from '../layout/paginate';
import {measureText} from '../layout/textMetrics';
import {drawUserParagraph} from '../layout/userText';

const CARD_PADDING_PT = 18;
const MARK_SIZE_PT = 40;
const OFFER_WIDTH_PT = 148;
const DETAIL_COLUMN_COUNT = 3;

function drawOffer(offer: ReportOffer, askingPrice: string | null): Block {
  const textWidthPt = OFFER_WIDTH_PT - 16;
  const discount = `${offer.discountPct}% off`;
  const amount = offer.price ?? discount;
  const amountWidthEm = measureText(amount, {sizePt: 1, weight: 'bold'});
  const text = stackBlocks([
    drawLabel(offer.label, {anchor: 'middle'}),
    drawLine(amount, {
      ...TEXT_STYLES.title,
      sizePt: Math.min(27, textWidthPt / amountWidthEm),
      anchor: 'middle',
    }),
    drawParagraph(
      askingPrice && `${discount} ${askingPrice}`,
      {...TEXT_STYLES.cell, anchor: 'middle'},
      textWidthPt,
    ),
  ]);
  return drawPanel(
    offsetBlock(padBlock(text, 12), OFFER_WIDTH_PT / 2),
    OFFER_WIDTH_PT,
    {fill: lightColors.surface},
  );
}

function drawVerdictCard(model: ReportModel, widthPt: number): Block {
  const {key, label, caption, alert, headline} = model.verdict;
  const {background, text: color} = verdictColors[key];
  const offerLeftPt = widthPt - CARD_PADDING_PT - OFFER_WIDTH_PT;
  const textWidthPt =
    (model.offer ? offerLeftPt : widthPt) - 2 * CARD_PADDING_PT;
  const sentenceStyle: TextStyle = {sizePt: 11, weight: 'regular', color};
  const name = stackBlocks(
    [
      drawLabel(caption, {color, sizePt: 8}),
      drawLine(label, {
        sizePt: 30,
        weight: 'bold',
        color,
        letterSpacingPt: -0.7,
      }),
    ],
    -5,
  );
  const text = stackBlocks([
    overlayBlocks([
      offsetBlock(
        drawResultMark(VERDICT_RESULTS[key], MARK_SIZE_PT, color),
        0,
        2,
      ),
      offsetBlock(name, MARK_SIZE_PT + 12),
    ]),
    createSpacer(4),
    drawParagraph(alert, {...sentenceStyle, weight: 'bold'}, textWidthPt),
    drawParagraph(headline, sentenceStyle, textWidthPt),
  ]);
  const offer = model.offer
    ? drawOffer(model.offer, model.askingPrice)
    : createSpacer(0);
  const offerTopPt = Math.max(0, (text.heightPt - offer.heightPt) / 2);
  const content = overlayBlocks([
    offsetBlock(text, CARD_PADDING_PT),
    offsetBlock(offer, offerLeftPt, offerTopPt),
  ]);
  return drawPanel(padBlock(content, 16), widthPt, {fill: background});
}

function drawDetails({details}: ReportModel, widthPt: number): Block {
  const pitchPt = (widthPt - CARD_PADDING_PT) / DETAIL_COLUMN_COUNT;
  const cells = details.map(({label, value}) =>
    stackBlocks([
      drawLabel(label),
      drawParagraph(value, TEXT_STYLES.strong, pitchPt - 12),
    ]),
  );
  const grid = stackBlocks(arrangeGrid(cells, DETAIL_COLUMN_COUNT, pitchPt), 8);
  return drawPanel(offsetBlock(padBlock(grid, 12), CARD_PADDING_PT), widthPt, {
    fill: lightColors.background,
    stroke: lightColors.border,
  });
}

/** The title, the verdict with its offer, and the details of the phone. */
export function buildVerdictSection(
  model: ReportModel,
  widthPt: number,
): Section {
  const blocks = [
    stackBlocks(drawUserParagraph(model.title, TEXT_STYLES.title, widthPt)),
    drawVerdictCard(model, widthPt),
    drawDetails(model, widthPt),
  ];
  return {rows: [stackBlocks(blocks, 10)]};
}
