import type {SecureStorage} from '../../src/services/device/secureStorage';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeDisk} from './fakeDisk';

export const KEYCHAIN_DISK_PREFIX = 'keychain:';

export function createFakeSecureStorage(
  scenarioStore: ScenarioStore,
  disk: FakeDisk,
): SecureStorage {
  function throwOnFault(fault: 'readError' | 'writeError'): void {
    if (scenarioStore.getScenario().keychain === fault) {
      throw new Error('User interaction is not allowed.');
    }
  }

  return {
    async getItem(key) {
      throwOnFault('readError');
      const value = disk.read(KEYCHAIN_DISK_PREFIX + key);
      return typeof value === 'string' ? value : null;
    },
    async setItem(key, value) {
      throwOnFault('writeError');
      disk.throwOnWriteFault();
      await disk.write(KEYCHAIN_DISK_PREFIX + key, value);
    },
    async removeItem(key) {
      throwOnFault('writeError');
      disk.throwOnWriteFault();
      await disk.remove(KEYCHAIN_DISK_PREFIX + key);
    },
  };
}
