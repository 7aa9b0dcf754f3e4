import {parseEntitlement, type Entitlement} from '../../domain/entitlement';
import type {SecureStorage} from '../device/secureStorage';

/**
 * The keychain copy of the store's last answer. Neither method rejects: the
 * next refresh replaces a copy that could not be read or written.
 */
export interface EntitlementStore {
  readEntitlement(): Promise<Entitlement | null>;
  writeEntitlement(entitlement: Entitlement): Promise<void>;
}

export function createEntitlementStore(
  secureStorage: SecureStorage,
): EntitlementStore {
  return {
    async readEntitlement() {
      try {
        const json = await secureStorage.getItem('entitlement');
        return json === null ? null : parseEntitlement(json);
      } catch (error) {
        console.warn('Reading the cached entitlement failed', error);
        return null;
      }
    },
    async writeEntitlement(entitlement) {
      try {
        await (entitlement.isPremium
          ? secureStorage.setItem('entitlement', JSON.stringify(entitlement))
          : secureStorage.removeItem('entitlement'));
      } catch (error) {
        console.warn('Writing the cached entitlement failed', error);
      }
    },
  };
}
