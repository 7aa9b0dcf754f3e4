import {DiskFullError} from '../../src/services/device/fileSystem';
import type {FileSystem} from '../../src/services/device/fileSystem';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeDisk} from './fakeDisk';

const CONTAINER_DIRECTORY = '/container';

/** A directory has no `content`. An image's `content` is a URI that shows it. */
interface FileNode {
  modifiedAtMs: number;
  content?: string;
}

export interface FakeFileSystem extends FileSystem {
  /** Writes a file as a device library would, and resolves to its path. */
  writeTemporaryFile(fileName: string, content: string): Promise<string>;
  readFile(path: string): string | undefined;
  /** Returns the path of every file. */
  listFiles(): string[];
}

function normalizePath(path: string): string {
  return path.replace(/^file:\/\//, '');
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFileSystem(
  scenarioStore: ScenarioStore,
  disk: FakeDisk,
): FakeFileSystem {
  const dataDirectory = `${CONTAINER_DIRECTORY}/data`;
  const cacheDirectory = `${CONTAINER_DIRECTORY}/cache`;
  const temporaryDirectory = `${CONTAINER_DIRECTORY}/tmp`;
  const rootDirectories = [dataDirectory, cacheDirectory, temporaryDirectory];

  function readNode(path: string): FileNode | undefined {
    const json = disk.read(normalizePath(path));
    return typeof json === 'string' ? JSON.parse(json) : undefined;
  }

  function hasNode(path: string): boolean {
    return rootDirectories.includes(path) || readNode(path) !== undefined;
  }

  /** A URI outside the container, such as a sample image, stands for itself. */
  function readFile(path: string): string | undefined {
    return normalizePath(path).startsWith(CONTAINER_DIRECTORY)
      ? readNode(path)?.content
      : path;
  }

  async function writeNode(path: string, content?: string): Promise<void> {
    disk.throwOnWriteFault();
    if (scenarioStore.getScenario().diskSpace === 'full') {
      throw new DiskFullError(`ENOSPC: no space left on device, '${path}'`);
    }
    if (!hasNode(getParentPath(path))) {
      throw new Error(`ENOENT: no such directory, '${getParentPath(path)}'`);
    }
    await disk.write(path, JSON.stringify({modifiedAtMs: Date.now(), content}));
  }

  async function createDirectory(path: string): Promise<void> {
    if (!hasNode(path)) {
      await createDirectory(getParentPath(path));
      await writeNode(path);
    }
  }

  return {
    dataDirectory,
    cacheDirectory,
    temporaryDirectory,
    createDirectory,
    readFile,
    exists: async path => hasNode(path) || readFile(path) !== undefined,
    listDirectory: async path =>
      disk
        .listKeys(`${path}/`)
        .filter(key => getParentPath(key) === path)
        .map(key => ({
          name: key.slice(path.length + 1),
          modifiedAtMs: readNode(key)?.modifiedAtMs ?? 0,
        })),
    async copyFile(sourcePath, destinationPath) {
      const content = readFile(sourcePath);
      if (content === undefined) {
        throw new Error(`ENOENT: no such file, '${sourcePath}'`);
      }
      await writeNode(normalizePath(destinationPath), content);
    },
    async remove(path) {
      disk.throwOnWriteFault();
      const key = normalizePath(path);
      await Promise.all([key, ...disk.listKeys(`${key}/`)].map(disk.remove));
    },
    getFileUri: path => readFile(path) ?? `file://${normalizePath(path)}`,
    async writeTemporaryFile(fileName, content) {
      const path = `${temporaryDirectory}/${fileName}`;
      await writeNode(path, content);
      return path;
    },
    listFiles: () =>
      disk
        .listKeys(CONTAINER_DIRECTORY)
        .filter(key => readFile(key) !== undefined),
  };
}
