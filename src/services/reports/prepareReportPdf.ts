import {
  LETTER_COUNTRY_CODES,
  PAPER_SIZES,
  PDF_RENDER_TIMEOUT_MS,
} from '../../config/report';
import type {InspectionRecord} from '../../domain/inspection/types';
import {buildReportModel} from '../../domain/report';
import type {ReportModel} from '../../domain/report';
import {applyTimeout} from '../applyTimeout';
import {DiskFullError} from '../device/fileSystem';
import type {FileSystem} from '../device/fileSystem';
import type {Locale} from '../device/locale';
import type {PdfRenderer} from '../device/pdfRenderer';
import type {SharedPdf} from '../device/shareSheet';
import {logCleanupFailure} from '../inspections/inspectionFiles';
import type {StorageContext} from '../inspections/storageContext';
import {buildFileName} from './buildFileName';
import {buildReportHtml} from './buildReportHtml';
import {describeShare} from './describeShare';
import {createReportArchive} from './reportArchive';

export interface ExportServices {
  fileSystem: FileSystem;
  locale: Locale;
  pdfRenderer: PdfRenderer;
}

export interface ExportRequest {
  record: InspectionRecord;
  isPremium: boolean;
  /** True once the user has left; a PDF that arrives after that is discarded. */
  isCancelled(): boolean;
}

export type ExportFailure = 'diskFull' | 'timeout' | 'renderFailed';

export type ExportOutcome =
  {status: 'ready'; pdf: SharedPdf} | {status: 'cancelled' | ExportFailure};

class RenderTimeoutError extends Error {}

/** Resolves to the path of a temporary file. */
async function renderVerifiedPdf(
  {fileSystem, locale, pdfRenderer}: ExportServices,
  model: ReportModel,
  isWatermarked: boolean,
): Promise<string> {
  const paperSize = LETTER_COUNTRY_CODES.includes(locale.getCountryCode())
    ? PAPER_SIZES.letter
    : PAPER_SIZES.a4;
  const {html, pageCount} = buildReportHtml(model, {paperSize, isWatermarked});
  const pdf = await applyTimeout(
    pdfRenderer.renderPdf(html, paperSize),
    PDF_RENDER_TIMEOUT_MS,
  );
  if ('status' in pdf) {
    throw new RenderTimeoutError(`No PDF after ${PDF_RENDER_TIMEOUT_MS} ms`);
  }
  // A page that the print engine adds has no watermark, but loses no content.
  const isPageCountValid = isWatermarked
    ? pdf.pageCount === pageCount
    : pdf.pageCount >= pageCount;
  if (!isPageCountValid) {
    await fileSystem.remove(pdf.path);
    throw new Error(`Expected ${pageCount} pages, rendered ${pdf.pageCount}`);
  }
  // iOS reports success even when it could not write the file.
  if (!(await fileSystem.exists(pdf.path))) {
    throw new DiskFullError(`The renderer did not write "${pdf.path}"`);
  }
  return pdf.path;
}

async function writeShareCopy(
  storage: StorageContext,
  services: ExportServices,
  {record, isPremium, isCancelled}: ExportRequest,
): Promise<ExportOutcome> {
  const {fileSystem, locale} = services;
  const {inspection} = record;
  const model = buildReportModel(record, locale.getLanguageTag());
  const variant = {
    isWatermarked: !isPremium || inspection.isQuick,
    locale: `${locale.getLanguageTag()}/${locale.getCountryCode()}`,
  };
  const archive = createReportArchive(storage, fileSystem);
  const archivedPath = await archive.findPdf(inspection.id, variant);
  const sourcePath =
    archivedPath ??
    (await renderVerifiedPdf(services, model, variant.isWatermarked));

  try {
    return await storage.enqueueWrite(async (): Promise<ExportOutcome> => {
      if (isCancelled()) {
        return {status: 'cancelled'};
      }
      const directory = await storage.files.prepareDirectory(
        fileSystem.cacheDirectory,
        inspection.id,
      );
      const path = `${directory}/${buildFileName(inspection.title)}`;
      await fileSystem.copyFile(sourcePath, path);
      if (!archivedPath && inspection.status === 'saved') {
        await archive
          .storePdf(sourcePath, inspection, variant)
          .catch(error => console.warn('The PDF was not archived', error));
      }
      return {status: 'ready', pdf: {path, ...describeShare(model)}};
    });
  } finally {
    if (!archivedPath) {
      await fileSystem.remove(sourcePath).catch(logCleanupFailure);
    }
  }
}

/**
 * Puts the report's PDF in the cache, ready for the share sheet. Calls run one
 * at a time, and never reject.
 */
export async function prepareReportPdf(
  storage: StorageContext,
  services: ExportServices,
  request: ExportRequest,
): Promise<ExportOutcome> {
  try {
    return await storage.enqueueExport(() =>
      writeShareCopy(storage, services, request),
    );
  } catch (error) {
    console.warn('The PDF export failed', error);
    if (error instanceof DiskFullError) {
      return {status: 'diskFull'};
    }
    return {
      status: error instanceof RenderTimeoutError ? 'timeout' : 'renderFailed',
    };
  }
}
