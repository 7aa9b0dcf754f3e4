import {
  SPEAKER_BAND_COUNT,
  SPEAKER_MAX_FREQUENCY_HZ,
  SPEAKER_MIN_FREQUENCY_HZ,
  SPEAKER_PASS_DB,
} from '../../../config/audio';
import {lightColors} from '../../../config/designTokens';
import {
  createSpacer,
  drawLine,
  drawParagraph,
  drawRule,
  offsetBlock,
  overlayBlocks,
  stackBlocks,
  TEXT_STYLES,
} from '../layout/blocks';
import type {Block} from '../layout/blocks';
import type {Section} from '../layout/paginate';
import {drawHeading} from './textSections';

const PLOT_HEIGHT_PT = 104;
const VALUE_HEIGHT_PT = 15;
const THRESHOLD_LABEL_WIDTH_PT = 40;
const BAR_GAP_PT = 6;
const TICK_FREQUENCIES_HZ = [200, 500, 1000, 2000, 4000, 8000];
/** Light enough for the threshold line to show across a bar in greyscale. */
const BAR_COLOR = '#A9C8F7';

function drawFrequencyAxis(widthPt: number): Block {
  const logRange = Math.log(
    SPEAKER_MAX_FREQUENCY_HZ / SPEAKER_MIN_FREQUENCY_HZ,
  );
  const ticks = TICK_FREQUENCIES_HZ.map((frequencyHz, index) => {
    const label =
      frequencyHz < 1000 ? `${frequencyHz} Hz` : `${frequencyHz / 1000} kHz`;
    const anchor = index === 0 ? 'start' : 'middle';
    const position =
      Math.log(frequencyHz / SPEAKER_MIN_FREQUENCY_HZ) / logRange;
    return offsetBlock(
      drawLine(label, {...TEXT_STYLES.caption, anchor}),
      position * widthPt,
      3,
    );
  });
  return overlayBlocks([
    drawRule(widthPt, lightColors.secondaryText),
    ...ticks,
  ]);
}

function drawPlot(levelsDb: readonly number[], widthPt: number): Block {
  const maxLevelDb = Math.max(2 * SPEAKER_PASS_DB, ...levelsDb);
  const pointsPerDb = PLOT_HEIGHT_PT / maxLevelDb;
  const pitchPt = widthPt / SPEAKER_BAND_COUNT;
  const bars = levelsDb.map((levelDb, index) => {
    const heightPt = Math.max(1, levelDb * pointsPerDb);
    const value = drawLine(String(Math.round(levelDb)), {
      ...TEXT_STYLES.cell,
      anchor: 'middle',
    });
    const bar = drawRule(pitchPt - BAR_GAP_PT, BAR_COLOR, heightPt);
    return overlayBlocks([
      offsetBlock(
        bar,
        index * pitchPt + BAR_GAP_PT / 2,
        PLOT_HEIGHT_PT - heightPt,
      ),
      offsetBlock(
        value,
        (index + 0.5) * pitchPt,
        PLOT_HEIGHT_PT - VALUE_HEIGHT_PT,
      ),
    ]);
  });
  const threshold = overlayBlocks([
    {
      heightPt: 0,
      markup: `<path d="M0 0h${widthPt}" stroke="${lightColors.text}" stroke-width="0.75" stroke-dasharray="3 3"/>`,
    },
    offsetBlock(
      drawLine(`${SPEAKER_PASS_DB} dB`, TEXT_STYLES.cellTitle),
      widthPt + 8,
      -6,
    ),
  ]);
  const thresholdTopPt = PLOT_HEIGHT_PT - SPEAKER_PASS_DB * pointsPerDb;
  return overlayBlocks([...bars, offsetBlock(threshold, 0, thresholdTopPt)]);
}

export function buildSpeakerSection(
  levelsDb: readonly number[] | null,
  widthPt: number,
): Section {
  if (!levelsDb) {
    return {rows: []};
  }
  const plotWidthPt = widthPt - THRESHOLD_LABEL_WIDTH_PT;
  const chart = stackBlocks([
    drawParagraph(
      `Level above the room’s noise in each band, in dB. The speaker passes when the average reaches ${SPEAKER_PASS_DB} dB.`,
      TEXT_STYLES.caption,
      widthPt,
    ),
    createSpacer(6),
    drawPlot(levelsDb, plotWidthPt),
    drawFrequencyAxis(plotWidthPt),
  ]);
  return {heading: drawHeading('Speaker response'), rows: [chart]};
}
