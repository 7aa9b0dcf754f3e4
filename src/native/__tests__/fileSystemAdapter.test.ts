import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {DiskFullError} from '../../services/device/fileSystem';
import {createFileSystemAdapter} from '../fileSystemAdapter';

jest.mock('react-native-fs', () => ({}));

const PLATFORMS = {
  ios: {
    constants: {
      LibraryDirectoryPath: '/var/app/Library',
      DocumentDirectoryPath: '/var/app/Documents',
      CachesDirectoryPath: '/var/app/Library/Caches',
      TemporaryDirectoryPath: '/var/app/tmp/',
    },
    expectedDirectories: {
      dataDirectory: '/var/app/Library/Application Support',
      temporaryDirectory: '/var/app/tmp',
    },
    diskFullError: {
      code: 'ENSCOCOAERRORDOMAIN640',
      message: 'You can’t save the file because the volume is out of space.',
    },
  },
  android: {
    constants: {
      DocumentDirectoryPath: '/data/user/0/app.onceover/files',
      CachesDirectoryPath: '/data/user/0/app.onceover/cache',
      TemporaryDirectoryPath: '/data/user/0/app.onceover/cache',
    },
    expectedDirectories: {
      dataDirectory: '/data/user/0/app.onceover/files',
      temporaryDirectory: '/data/user/0/app.onceover/cache',
    },
    diskFullError: {
      code: 'EUNSPECIFIED',
      message: 'write failed: ENOSPC (No space left on device)',
    },
  },
};

describe.each(['ios', 'android'])('createFileSystemAdapter on %s', platform => {
  const {constants, expectedDirectories, diskFullError} = PLATFORMS[platform];
  let fileSystem;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    Object.assign(RNFS, constants, {
      exists: jest.fn().mockResolvedValue(false),
      unlink: jest.fn().mockResolvedValue(),
      mkdir: jest.fn().mockResolvedValue(),
      copyFile: jest.fn().mockResolvedValue(),
      readDir: jest.fn(),
    });
    fileSystem = createFileSystemAdapter();
  });

  it('uses private directories', () => {
    expect(fileSystem).toMatchObject(expectedDirectories);
  });

  it('excludes a new directory from backups', async () => {
    await fileSystem.createDirectory('/data/one');

    expect(RNFS.mkdir).toHaveBeenCalledWith('/data/one', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('does not unlink a missing file, which would reject', async () => {
    await fileSystem.remove('/data/missing');

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileSystem.listDirectory('/data/missing')).toEqual([]);
  });

  it('lists names and modification times', async () => {
    RNFS.exists.mockResolvedValue(true);
    RNFS.readDir.mockResolvedValue([
      {name: 'a.jpg', path: '/data/a.jpg', size: 9, mtime: new Date(5000)},
    ]);

    expect(await fileSystem.listDirectory('/data')).toEqual([
      {name: 'a.jpg', modifiedAtMs: 5000},
    ]);
  });

  it('decodes a source URI and replaces the destination', async () => {
    RNFS.exists.mockResolvedValue(true);

    await fileSystem.copyFile('file:///tmp/my%20photo.jpg', '/data/a.jpg');

    expect(RNFS.unlink).toHaveBeenCalledWith('/data/a.jpg');
    expect(RNFS.copyFile).toHaveBeenCalledWith(
      '/tmp/my photo.jpg',
      '/data/a.jpg',
    );
  });

  it('reports a full disk as DiskFullError', async () => {
    RNFS.copyFile.mockRejectedValue(Object.assign(new Error(), diskFullError));

    await expect(fileSystem.copyFile('/a', '/b')).rejects.toBeInstanceOf(
      DiskFullError,
    );
  });

  it('percent-encodes the URI of a file', () => {
    expect(fileSystem.getFileUri('/Application Support/a.jpg')).toBe(
      'file:///Application%20Support/a.jpg',
    );
  });
});
