import {fontFamilies} from '../../../src/config/designTokens';
import type {Frame} from '../../../src/domain/ocr/types';
import type {SampleImage, SampleLine} from '../../samples/sampleImage';

const BLUR_RADIUS_PX = 14;
const MODULES_PER_DIGIT = 11;

function getFont({isBold, frame}: SampleLine): string {
  return `${frame.height}px ${isBold ? fontFamilies.bold : fontFamilies.regular}`;
}

function paintLine(context: CanvasRenderingContext2D, line: SampleLine): void {
  const {left, top, width, height} = line.frame;
  const align = line.align ?? 'left';
  const x = left + {left: 0, center: width / 2, right: width}[align];
  context.font = getFont(line);
  context.fillStyle = line.color;
  context.textAlign = align;
  context.textBaseline = 'middle';
  context.fillText(line.text, x, top + height / 2);
}

/** Paints bars that resemble Code 128. The fake scanner reports `value` directly. */
function paintBarcode(
  context: CanvasRenderingContext2D,
  value: string,
  frame: Frame,
): void {
  const moduleWidth = frame.width / (value.length * MODULES_PER_DIGIT);
  context.fillStyle = '#11141A';
  [...value].map(Number).forEach((digit, digitIndex) => {
    const bars = [
      {offset: 0, width: 1 + (digit % 3)},
      {offset: 4 + (digit % 2), width: 1},
      {offset: 7, width: 1 + (digit % 4) / 2},
    ];
    for (const {offset, width} of bars) {
      const x = (digitIndex * MODULES_PER_DIGIT + offset) * moduleWidth;
      context.fillRect(
        frame.left + x,
        frame.top,
        width * moduleWidth,
        frame.height,
      );
    }
  });
}

/** Returns `image` as a PNG data URI. */
export async function paintSampleImage(
  image: SampleImage,
  isBlurred = false,
): Promise<string> {
  await Promise.all(
    image.lines.map(line => document.fonts.load(getFont(line))),
  );
  const canvas = document.createElement('canvas');
  canvas.width = image.widthPx;
  canvas.height = image.heightPx;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2d context');
  }
  context.fillStyle = image.background;
  context.fillRect(0, 0, image.widthPx, image.heightPx);
  context.filter = isBlurred ? `blur(${BLUR_RADIUS_PX}px)` : 'none';
  for (const {frame, color, radiusPx} of image.shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(
      frame.left,
      frame.top,
      frame.width,
      frame.height,
      radiusPx,
    );
    context.fill();
  }
  image.barcodes.forEach(({value, frame}) =>
    paintBarcode(context, value, frame),
  );
  image.lines.forEach(line => paintLine(context, line));
  return canvas.toDataURL('image/png');
}
