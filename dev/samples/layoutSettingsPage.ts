import {createSampleLine} from './sampleImage';
import type {SampleImage, SampleLine, SampleShape} from './sampleImage';

export interface SettingsSection {
  heading?: string;
  rows: [label: string, value?: string][];
  footer?: string[];
}

const PAGE = {widthPx: 780, heightPx: 1400, background: '#F2F2F7'};
const CARD_LEFT = 32;
const TEXT_LEFT = 64;
const TEXT_RIGHT = PAGE.widthPx - TEXT_LEFT;
const ROW_HEIGHT = 92;
const PRIMARY = {color: '#000000'};
const SECONDARY = {color: '#55555A'};

/** Lays out a grouped Settings page with right-aligned values and a status bar. */
export function layoutSettingsPage(
  pageTitle: string,
  sections: SettingsSection[],
): Omit<SampleImage, 'title'> {
  const bold = {...PRIMARY, isBold: true};
  const shapes: SampleShape[] = [];
  const lines: SampleLine[] = [
    createSampleLine('9:41', TEXT_LEFT, 36, 30, bold),
    createSampleLine('93%', TEXT_RIGHT, 36, 30, {...bold, align: 'right'}),
    createSampleLine(pageTitle, PAGE.widthPx / 2, 124, 34, {
      ...bold,
      align: 'center',
    }),
  ];
  let top = 220;
  for (const {heading, rows, footer = []} of sections) {
    if (heading) {
      lines.push(createSampleLine(heading, TEXT_LEFT, top, 25, SECONDARY));
      top += 44;
    }
    const width = PAGE.widthPx - 2 * CARD_LEFT;
    const height = rows.length * ROW_HEIGHT;
    const frame = {left: CARD_LEFT, top, width, height};
    shapes.push({frame, color: '#FFFFFF', radiusPx: 22});
    for (const [label, value] of rows) {
      lines.push(createSampleLine(label, TEXT_LEFT, top + 30, 32, PRIMARY));
      if (value) {
        const style = {...SECONDARY, align: 'right' as const};
        lines.push(createSampleLine(value, TEXT_RIGHT, top + 30, 32, style));
      }
      top += ROW_HEIGHT;
    }
    for (const text of footer) {
      lines.push(createSampleLine(text, TEXT_LEFT, top + 18, 25, SECONDARY));
      top += 36;
    }
    top += 64;
  }
  return {...PAGE, shapes, lines, barcodes: []};
}
