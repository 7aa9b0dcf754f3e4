import type {Inspection} from '../../domain/inspection/types';
import type {FileSystem} from '../device/fileSystem';
import {getRelativeDirectory} from '../inspections/inspectionFiles';
import {buildReportFileDelete} from '../inspections/recordStatements';
import type {StorageContext} from '../inspections/storageContext';

/** Everything besides the inspection itself that decides a PDF's content. */
export interface ReportVariant {
  isWatermarked: boolean;
  /** The language tag and the region, such as `en-GB/GB`. */
  locale: string;
}

/** Keeps the latest PDF of each saved inspection, for the next export to reuse. */
export interface ReportArchive {
  /** Resolves to null when the PDF is missing, stale or of another variant. */
  findPdf(inspectionId: string, variant: ReportVariant): Promise<string | null>;
  storePdf(
    sourcePath: string,
    inspection: Inspection,
    variant: ReportVariant,
  ): Promise<void>;
}

export function createReportArchive(
  {database, files}: StorageContext,
  fileSystem: FileSystem,
): ReportArchive {
  const {dataDirectory} = fileSystem;
  return {
    async findPdf(inspectionId, {isWatermarked, locale}) {
      const [row] = await database.query<{path: string}>(
        'SELECT path FROM report_files WHERE inspection_id = ? AND watermarked = ? AND locale = ?',
        [inspectionId, Number(isWatermarked), locale],
      );
      const path = row && `${dataDirectory}/${row.path}`;
      return path && (await fileSystem.exists(path)) ? path : null;
    },
    async storePdf(sourcePath, {id, title, notes}, {isWatermarked, locale}) {
      const relativePath = `${getRelativeDirectory(id)}/report.pdf`;
      // The old row must never describe the new file, even after a crash.
      await database.executeBatch([buildReportFileDelete(id)]);
      await files.prepareDirectory(dataDirectory, id);
      await fileSystem.copyFile(sourcePath, `${dataDirectory}/${relativePath}`);
      // No row matches if the title or notes changed during the render.
      await database.executeBatch([
        {
          sql: `INSERT INTO report_files (inspection_id, path, watermarked, locale, created_at)
            SELECT id, ?, ?, ?, ? FROM inspections WHERE id = ? AND title = ? AND notes = ?`,
          parameters: [
            relativePath,
            Number(isWatermarked),
            locale,
            new Date().toISOString(),
            id,
            title,
            notes,
          ],
        },
      ]);
    },
  };
}
