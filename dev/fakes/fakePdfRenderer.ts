import uuid from 'react-native-uuid';
import type {
  PaperSize,
  PdfRenderer,
} from '../../src/services/device/pdfRenderer';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeFileSystem} from './fakeFileSystem';

export type PrintHtml = (
  html: string,
  paperSize: PaperSize,
) => Promise<{content: string; pageCount: number}>;

/** Splits report HTML at its forced page breaks. */
export function splitHtmlPages(html: string): string[] {
  return html.split('<section').slice(1);
}

/** Without a print engine, the file holds the HTML itself. */
const keepHtml: PrintHtml = async html => ({
  content: html,
  pageCount: splitHtmlPages(html).length,
});

export function createFakePdfRenderer(
  scenarioStore: ScenarioStore,
  fileSystem: FakeFileSystem,
  printHtml: PrintHtml = keepHtml,
): PdfRenderer {
  let isRendering = false;

  return {
    async renderPdf(html, paperSize) {
      const {pdfRendering} = scenarioStore.getScenario();
      if (pdfRendering === 'fails') {
        throw new Error('Layout failed');
      }
      if (pdfRendering === 'hangs') {
        return new Promise(() => {});
      }
      if (isRendering) {
        throw new Error('Another PDF conversion is currently in progress');
      }
      isRendering = true;
      try {
        const {content, pageCount} = await printHtml(html, paperSize);
        return {
          path: await fileSystem.writeTemporaryFile(
            `${uuid.v4()}.pdf`,
            content,
          ),
          pageCount: pdfRendering === 'extraPage' ? pageCount + 1 : pageCount,
        };
      } finally {
        isRendering = false;
      }
    },
  };
}
