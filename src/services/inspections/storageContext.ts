import type {EnqueueTask} from '../createTaskQueue';
import type {Database} from '../device/database';
import type {FreeSave} from './freeSave';
import type {InspectionFiles} from './inspectionFiles';

/** What the store, the session and the report exporter share. */
export interface StorageContext {
  database: Database;
  files: InspectionFiles;
  freeSave: FreeSave;
  /** Serialises every operation that changes an inspection's rows or files. */
  enqueueWrite: EnqueueTask;
  /** Serialises PDF exports, because the renderer handles one at a time. */
  enqueueExport: EnqueueTask;
  notifyListChanged(): void;
}
