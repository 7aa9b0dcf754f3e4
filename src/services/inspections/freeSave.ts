import {createObservable} from '../createObservable';
import type {Observable} from '../createObservable';
import type {Database, SqlStatement} from '../device/database';
import {SECURE_STORAGE_KEYS} from '../device/secureStorage';
import type {SecureStorage} from '../device/secureStorage';
import {buildSettingWrite, readSetting} from './settings';

/** The `appState` keychain item. */
interface AppState {
  freeSaveUsed: boolean;
  freeSaveInspectionId: string | null;
}

export interface FreeSaveState {
  isFreeSaveUsed: boolean;
}

/**
 * The first save commits the `firstSavedInspectionId` setting together with
 * the report, then writes the keychain. A launch completes a missing keychain
 * write, so a crash between the two neither loses nor returns the free save.
 */
export interface FreeSave extends Observable<FreeSaveState> {
  /** Rejects when the keychain cannot be read, which must grant nothing. */
  checkAvailability(): Promise<boolean>;
  /** Returns the statements that belong in the transaction of a save. */
  buildUsageStatements(inspectionId: string): SqlStatement[];
  /** Call after that transaction commits. It never rejects. */
  confirmUsage(inspectionId: string): Promise<void>;
}

/** iOS keeps keychain items after an uninstall; the database is deleted with the app. */
async function resetKeychainOnFirstLaunch(
  database: Database,
  secureStorage: SecureStorage,
): Promise<void> {
  if ((await readSetting(database, 'installedAt')) === null) {
    await Promise.all(
      SECURE_STORAGE_KEYS.map(key => secureStorage.removeItem(key)),
    );
    await database.executeBatch([
      buildSettingWrite('installedAt', new Date().toISOString()),
    ]);
  }
}

function logKeychainFailure(error: unknown): void {
  console.warn('Keychain access failed and is retried at next launch', error);
}

export async function loadFreeSave(
  database: Database,
  secureStorage: SecureStorage,
): Promise<FreeSave> {
  const firstSavedId = await readSetting(database, 'firstSavedInspectionId');
  const {getState, subscribe, updateState} = createObservable<FreeSaveState>({
    isFreeSaveUsed: firstSavedId !== null,
  });

  async function readKeychainFlag(): Promise<boolean> {
    const json = await secureStorage.getItem('appState');
    return json !== null && (JSON.parse(json) as AppState).freeSaveUsed;
  }

  function writeKeychainFlag(freeSaveInspectionId: string): Promise<void> {
    const appState: AppState = {freeSaveUsed: true, freeSaveInspectionId};
    return secureStorage.setItem('appState', JSON.stringify(appState));
  }

  async function reconcileKeychain(): Promise<void> {
    await resetKeychainOnFirstLaunch(database, secureStorage);
    if (await readKeychainFlag()) {
      updateState({isFreeSaveUsed: true});
    } else if (firstSavedId !== null) {
      await writeKeychainFlag(firstSavedId);
    }
  }

  await reconcileKeychain().catch(logKeychainFailure);

  return {
    getState,
    subscribe,
    async checkAvailability() {
      if (!getState().isFreeSaveUsed && (await readKeychainFlag())) {
        updateState({isFreeSaveUsed: true});
      }
      return !getState().isFreeSaveUsed;
    },
    buildUsageStatements: inspectionId =>
      getState().isFreeSaveUsed
        ? []
        : [buildSettingWrite('firstSavedInspectionId', inspectionId)],
    async confirmUsage(inspectionId) {
      if (!getState().isFreeSaveUsed) {
        updateState({isFreeSaveUsed: true});
        await writeKeychainFlag(inspectionId).catch(logKeychainFailure);
      }
    },
  };
}
