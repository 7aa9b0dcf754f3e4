import {createObservable} from '../createObservable';
import {createTaskQueue} from '../createTaskQueue';
import type {Database} from '../device/database';
import type {FileSystem} from '../device/fileSystem';
import type {SecureStorage} from '../device/secureStorage';
import {loadFreeSave} from './freeSave';
import {createInspectionFiles, logCleanupFailure} from './inspectionFiles';
import {createInspectionSession} from './inspectionSession';
import type {InspectionSession} from './inspectionSession';
import {createInspectionStore} from './inspectionStore';
import type {InspectionStore} from './inspectionStore';
import {migrateDatabase} from './migrations';
import {readDraft, readInspectionIds} from './readRecord';
import type {StorageContext} from './storageContext';

export interface StorageServices {
  database: Database;
  secureStorage: SecureStorage;
  fileSystem: FileSystem;
}

export interface AppStorage extends StorageContext {
  store: InspectionStore;
  session: InspectionSession;
  /** Removes orphaned and temporary files of earlier launches. It never rejects. */
  removeStaleFiles(): Promise<void>;
}

export type StorageFailure = 'corrupt' | 'newerVersion' | 'failed';

export type OpenStorageOutcome =
  {status: 'ready'; storage: AppStorage} | {status: StorageFailure};

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /malformed|not a database/i;

async function createStorage({
  database,
  secureStorage,
  fileSystem,
}: StorageServices): Promise<AppStorage> {
  const launchedAtMs = Date.now();
  const draft = await readDraft(database);
  const listChanges = createObservable({});
  const context: StorageContext = {
    database,
    files: createInspectionFiles(fileSystem),
    freeSave: await loadFreeSave(database, secureStorage),
    enqueueWrite: createTaskQueue(),
    enqueueExport: createTaskQueue(),
    notifyListChanged: () => listChanges.updateState({}),
  };
  const session = createInspectionSession(context, draft);

  async function removeStaleFiles(): Promise<void> {
    const storedIds = new Set(await readInspectionIds(database));
    await context.files.removeOrphanedFiles(storedIds);
    await context.files.removeTemporaryFiles(launchedAtMs);
  }

  return {
    ...context,
    session,
    store: createInspectionStore(context, session, listChanges.subscribe),
    removeStaleFiles: () => removeStaleFiles().catch(logCleanupFailure),
  };
}

/** Opens and migrates the database. It never replaces a file it cannot read. */
export async function openStorage(
  services: StorageServices,
): Promise<OpenStorageOutcome> {
  const {database} = services;
  try {
    await database.open();
    if ((await migrateDatabase(database)) === 'newerVersion') {
      return {status: 'newerVersion'};
    }
    await database.query('PRAGMA foreign_keys = ON');
    // Overwrites deleted rows, so that a deleted IMEI does not stay in the file.
    await database.query('PRAGMA secure_delete = ON');
    return {status: 'ready', storage: await createStorage(services)};
  } catch (error) {
    console.warn('The database could not be opened', error);
    return {
      status: CORRUPTION_MESSAGE.test(String(error)) ? 'corrupt' : 'failed',
    };
  }
}
