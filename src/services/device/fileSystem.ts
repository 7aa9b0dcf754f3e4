export interface DirectoryEntry {
  name: string;
  modifiedAtMs: number;
}

/** A write failed because the volume has no free space. */
export class DiskFullError extends Error {}

/** Every `path` parameter is an absolute path or a `file://` URI. */
export interface FileSystem {
  /** Private and persistent. Its location can change between launches. */
  dataDirectory: string;
  /** The system may purge it. Android can share files only from here. */
  cacheDirectory: string;
  /** Where the camera, the image picker and the PDF renderer write. */
  temporaryDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Creates missing parents too, and excludes the directory from backups. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Replaces an existing destination. Can reject with `DiskFullError`. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the URI with which an `Image` displays the file. */
  getFileUri(path: string): string;
}
