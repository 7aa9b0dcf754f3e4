import type {TextLine} from '../../../src/domain/ocr';

export const LAYOUTS = ['sideBySide', 'stacked', 'merged'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** A string is a heading or one line of a footer. */
export type PageRow = string | [label: string, value: string];

const MARGIN = 48;
const RIGHT_EDGE = 1122;
const TEXT_HEIGHT = 44;

export function buildLine(
  text: string,
  left: number,
  top: number,
  height = TEXT_HEIGHT,
): TextLine {
  return {text, frame: {left, top, width: text.length * height * 0.48, height}};
}

function layoutField(
  [label, value]: string[],
  top: number,
  layout: Layout,
): TextLine[] {
  const labelLine = buildLine(label, MARGIN, top);
  if (layout === 'stacked') {
    return [labelLine, buildLine(value, MARGIN, top + 58, 38)];
  }
  if (layout === 'merged') {
    const frame = {...labelLine.frame, width: RIGHT_EDGE - MARGIN};
    return [{text: `${label} ${value}`, frame}];
  }
  const {width} = buildLine(value, 0, 0).frame;
  return [labelLine, buildLine(value, RIGHT_EDGE - width, top)];
}

/** Lays `rows` out under a status bar that shows a 93% charge. */
export function layoutPage(
  rows: PageRow[],
  layout: Layout = 'sideBySide',
  rowPitch = 132,
): TextLine[] {
  const lines = [buildLine('9:41', 130, 50), buildLine('93%', 1010, 50)];
  let top = 200;
  for (const [index, row] of rows.entries()) {
    if (typeof row === 'string') {
      lines.push(buildLine(row, MARGIN, top, 34));
      top += typeof rows[index + 1] === 'string' ? 48 : 100;
    } else {
      lines.push(...layoutField(row, top, layout));
      top += layout === 'stacked' ? rowPitch + 50 : rowPitch;
    }
  }
  return lines;
}

/** Shrinks the right side of the page by `ratio`, as a photo from the left does. */
export function convergeLines(lines: TextLine[], ratio: number): TextLine[] {
  const axisY = Math.max(...lines.map(({frame}) => frame.top)) / 2;
  return lines.map(({text, frame}) => {
    const scale = 1 - (ratio * (frame.left + frame.width / 2)) / RIGHT_EDGE;
    return {text, frame: {...frame, top: axisY + (frame.top - axisY) * scale}};
  });
}

/** Rotates and scales the page, and returns each line's new bounding box. */
export function transformLines(
  lines: TextLine[],
  tiltDeg: number,
  scale = 1,
): TextLine[] {
  const cosine = Math.cos((tiltDeg * Math.PI) / 180) * scale;
  const sine = Math.sin((tiltDeg * Math.PI) / 180) * scale;
  return lines.map(({text, frame}) => {
    const x = frame.left + frame.width / 2;
    const y = frame.top + frame.height / 2;
    const width = frame.width * cosine + frame.height * Math.abs(sine);
    const height = frame.height * cosine + frame.width * Math.abs(sine);
    const left = x * cosine - y * sine - width / 2 + 600 * scale;
    const top = x * sine + y * cosine - height / 2 + 300 * scale;
    return {text, frame: {left, top, width, height}};
  });
}
