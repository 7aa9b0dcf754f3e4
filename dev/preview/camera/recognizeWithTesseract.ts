import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import {createWorker, OEM, PSM} from 'tesseract.js';
import type {Worker} from 'tesseract.js';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import {MAX_OCR_IMAGE_SIDE_PX} from '../../../src/config/ocr';
import type {TextLine} from '../../../src/domain/ocr/types';

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: workerUrl,
    corePath: coreUrl,
    langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
    cacheMethod: 'none',
  });
  // Like ML Kit, this mode returns a label and its distant value as separate lines.
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
  });
  return worker;
}

/** Decodes and scales down the image as the phone's picker does; rejects a non-image. */
async function decodeImage(imageUri: string): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const longerSidePx = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_OCR_IMAGE_SIDE_PX / longerSidePx);
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function recognizeWithTesseract(
  imageUri: string,
): Promise<TextLine[]> {
  const canvas = await decodeImage(imageUri);
  workerPromise ??= startWorker();
  const worker = await workerPromise;
  const {data} = await worker.recognize(canvas, {}, {blocks: true});
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(({text, bbox: {x0, y0, x1, y1}}) => ({
      text: text.trim(),
      frame: {left: x0, top: y0, width: x1 - x0, height: y1 - y0},
    }));
}
