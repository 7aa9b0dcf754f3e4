import type {Frame, TextLine} from '../../src/domain/ocr/types';

export interface SampleLine extends TextLine {
  color: string;
  isBold?: boolean;
  /** The edge of `frame` that the text touches, since its width is an estimate. */
  align?: 'left' | 'center' | 'right';
}

export interface SampleShape {
  frame: Frame;
  color: string;
  radiusPx: number;
}

/** A drawing that the preview paints, and whose lines Jest reads directly. */
export interface SampleImage {
  title: string;
  widthPx: number;
  heightPx: number;
  background: string;
  shapes: SampleShape[];
  lines: SampleLine[];
  barcodes: {value: string; frame: Frame}[];
}

const CHARACTER_ASPECT_RATIO = 0.52;

/** Returns a line whose `align` edge (or centre) is at `x`. */
export function createSampleLine(
  text: string,
  x: number,
  top: number,
  height: number,
  style: Omit<SampleLine, 'text' | 'frame'>,
): SampleLine {
  const width = Math.round(text.length * height * CHARACTER_ASPECT_RATIO);
  const offset = {left: 0, center: width / 2, right: width}[
    style.align ?? 'left'
  ];
  return {text, frame: {left: x - offset, top, width, height}, ...style};
}
