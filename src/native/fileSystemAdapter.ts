import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {DiskFullError} from '../services/device/fileSystem';
import type {FileSystem} from '../services/device/fileSystem';
import {convertPathToUri, convertUriToPath} from './fileUri';

/** Android names the errno in the message; Cocoa error 640 is "out of space". */
const DISK_FULL_PATTERN = /ENOSPC|ENSCOCOAERRORDOMAIN640\b/;

function throwWriteError(error: Error & {code?: string}): never {
  throw DISK_FULL_PATTERN.test(`${error.code} ${error.message}`)
    ? new DiskFullError(error.message)
    : error;
}

function checkExists(path: string): Promise<boolean> {
  return RNFS.exists(convertUriToPath(path));
}

async function removePath(path: string): Promise<void> {
  if (await checkExists(path)) {
    await RNFS.unlink(convertUriToPath(path));
  }
}

export function createFileSystemAdapter(): FileSystem {
  return {
    dataDirectory:
      Platform.OS === 'ios'
        ? `${RNFS.LibraryDirectoryPath}/Application Support`
        : RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    // The iOS path ends in a slash.
    temporaryDirectory: RNFS.TemporaryDirectoryPath.replace(/\/$/, ''),
    exists: checkExists,
    remove: removePath,
    getFileUri: convertPathToUri,
    createDirectory: path =>
      RNFS.mkdir(convertUriToPath(path), {
        NSURLIsExcludedFromBackupKey: true,
      }).catch(throwWriteError),
    async listDirectory(path) {
      const entries = (await checkExists(path))
        ? await RNFS.readDir(convertUriToPath(path))
        : [];
      return entries.map(({name, mtime}) => ({
        name,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
    },
    async copyFile(sourcePath, destinationPath) {
      // iOS refuses to overwrite.
      await removePath(destinationPath);
      await RNFS.copyFile(
        convertUriToPath(sourcePath),
        convertUriToPath(destinationPath),
      ).catch(throwWriteError);
    },
  };
}
