import uuid from 'react-native-uuid';
import type {Inspection, InspectionRecord} from '../../domain/inspection/types';
import type {FileSystem} from '../device/fileSystem';

const INSPECTIONS_DIRECTORY = 'inspections';
const IMAGE_EXTENSION = /\.(jpe?g|png|hei[cf]|webp|gif)$/i;

export type ImageOwner = Pick<Inspection, 'id' | 'isQuick'>;

/**
 * An inspection has one directory of the same relative path under the data
 * directory and under the cache. A Quick Check uses only the cache.
 */
export interface InspectionFiles {
  /** Copies the image and resolves to its relative path. */
  importImage(temporaryUri: string, inspection: ImageOwner): Promise<string>;
  /** Resolves to null when the file is missing. */
  getImageUri(relativePath: string): Promise<string | null>;
  /** Creates the inspection's directory under `root` and resolves to its path. */
  prepareDirectory(root: string, inspectionId: string): Promise<string>;
  /** Leaves exactly the images that `record` names in its data directory. */
  persistImages(record: InspectionRecord): Promise<void>;
  removeInspectionFiles(inspectionId: string): Promise<void>;
  removeCachedFiles(inspectionId: string): Promise<void>;
  removeAllFiles(): Promise<void>;
  /** Removes what device libraries wrote up to `cutoffMs` (epoch). */
  removeTemporaryFiles(cutoffMs: number): Promise<void>;
  /** Skips the directories that this process has written to. */
  removeOrphanedFiles(storedIds: ReadonlySet<string>): Promise<void>;
}

export function getRelativeDirectory(inspectionId: string): string {
  return `${INSPECTIONS_DIRECTORY}/${inspectionId}`;
}

export function createInspectionFiles(fileSystem: FileSystem): InspectionFiles {
  const {dataDirectory, cacheDirectory, temporaryDirectory} = fileSystem;
  const idsInUse = new Set<string>();

  async function prepareDirectory(root: string, id: string): Promise<string> {
    idsInUse.add(id);
    const directory = `${root}/${getRelativeDirectory(id)}`;
    await fileSystem.createDirectory(directory);
    return directory;
  }

  async function removeEntries(
    directory: string,
    shouldRemove: (name: string, modifiedAtMs: number) => boolean,
  ): Promise<void> {
    for (const entry of await fileSystem.listDirectory(directory)) {
      if (shouldRemove(entry.name, entry.modifiedAtMs)) {
        await fileSystem.remove(`${directory}/${entry.name}`);
      }
    }
  }

  async function removeFromBothRoots(relativePath: string): Promise<void> {
    await fileSystem.remove(`${dataDirectory}/${relativePath}`);
    await fileSystem.remove(`${cacheDirectory}/${relativePath}`);
  }

  return {
    prepareDirectory,
    async importImage(temporaryUri, {id, isQuick}) {
      const root = isQuick ? cacheDirectory : dataDirectory;
      const extension = IMAGE_EXTENSION.exec(temporaryUri)?.[0] ?? '.jpg';
      const relativePath = `${getRelativeDirectory(id)}/${uuid.v4()}${extension}`;
      await prepareDirectory(root, id);
      await fileSystem.copyFile(temporaryUri, `${root}/${relativePath}`);
      return relativePath;
    },
    async getImageUri(relativePath) {
      for (const root of [dataDirectory, cacheDirectory]) {
        if (await fileSystem.exists(`${root}/${relativePath}`)) {
          return fileSystem.getFileUri(`${root}/${relativePath}`);
        }
      }
      return null;
    },
    async persistImages({inspection, identityChecks}) {
      const relativeDirectory = getRelativeDirectory(inspection.id);
      const imagePaths = identityChecks.flatMap(
        check => check.sourceImagePath ?? [],
      );
      for (const imagePath of imagePaths) {
        const cachedPath = `${cacheDirectory}/${imagePath}`;
        if (await fileSystem.exists(cachedPath)) {
          await prepareDirectory(dataDirectory, inspection.id);
          await fileSystem.copyFile(
            cachedPath,
            `${dataDirectory}/${imagePath}`,
          );
        }
      }
      await removeEntries(
        `${dataDirectory}/${relativeDirectory}`,
        name => !imagePaths.includes(`${relativeDirectory}/${name}`),
      );
    },
    removeInspectionFiles: id => removeFromBothRoots(getRelativeDirectory(id)),
    removeCachedFiles: id =>
      fileSystem.remove(`${cacheDirectory}/${getRelativeDirectory(id)}`),
    removeAllFiles: () => removeFromBothRoots(INSPECTIONS_DIRECTORY),
    removeTemporaryFiles: cutoffMs =>
      removeEntries(
        temporaryDirectory,
        (name, modifiedAtMs) =>
          modifiedAtMs <= cutoffMs &&
          (IMAGE_EXTENSION.test(name) || name.endsWith('.pdf')),
      ),
    async removeOrphanedFiles(storedIds) {
      await removeEntries(
        `${dataDirectory}/${INSPECTIONS_DIRECTORY}`,
        id => !storedIds.has(id) && !idsInUse.has(id),
      );
      await removeEntries(
        `${cacheDirectory}/${INSPECTIONS_DIRECTORY}`,
        id => !idsInUse.has(id),
      );
    },
  };
}

/** Not an error for the caller: the next launch removes files that have no row. */
export function logCleanupFailure(error: unknown): void {
  console.warn('File removal failed and is deferred to the next launch', error);
}
