import type {PdfRenderer} from '../../src/services/device/pdfRenderer';
import type {FakeFileSystem} from '../fakes/fakeFileSystem';
import {createFakePdfRenderer} from '../fakes/fakePdfRenderer';
import type {PrintHtml} from '../fakes/fakePdfRenderer';
import type {ScenarioStore} from '../scenario/scenario';

const printOnServer: PrintHtml = async (html, paperSize) => {
  const response = await fetch('/print-pdf', {
    method: 'POST',
    body: JSON.stringify({html, paperSize}),
  });
  if (!response.ok) {
    throw new Error(`POST /print-pdf returned status ${response.status}`);
  }
  return response.json();
};

/** Writes real PDFs, as data URLs, which the dev server prints with Chromium. */
export function createChromiumPdfRenderer(
  scenarioStore: ScenarioStore,
  fileSystem: FakeFileSystem,
): PdfRenderer {
  return createFakePdfRenderer(scenarioStore, fileSystem, printOnServer);
}
