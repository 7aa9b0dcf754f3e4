import {Buffer} from 'node:buffer';
import {chromium} from '@playwright/test';
import {extractText} from 'unpdf';
import type {PaperSize} from '../../src/services/device/pdfRenderer';
import {findChromium} from './findChromium.mts';

const POINTS_PER_INCH = 72;

/** Prints as Android's WebView does, with scripts and the network turned off. */
export async function printPdf(
  html: string,
  paperSize: PaperSize,
): Promise<Buffer> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${paperSize.widthPt / POINTS_PER_INCH}in`,
      height: `${paperSize.heightPt / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}

/** Returns the text of each page. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const {text} = await extractText(new Uint8Array(pdf));
  return text;
}
