export const SECURE_STORAGE_KEYS = ['appState', 'entitlement'] as const;

export type SecureStorageKey = (typeof SECURE_STORAGE_KEYS)[number];

/** The iOS keychain or the Android Keystore. iOS items outlive an uninstall. */
export interface SecureStorage {
  /** Resolves to null when `key` has no value; rejects on a read error. */
  getItem(key: SecureStorageKey): Promise<string | null>;
  setItem(key: SecureStorageKey, value: string): Promise<void>;
  removeItem(key: SecureStorageKey): Promise<void>;
}
