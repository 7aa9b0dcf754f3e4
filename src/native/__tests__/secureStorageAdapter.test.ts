import {TurboModuleRegistry} from 'react-native';
import {createSecureStorageAdapter} from '../secureStorageAdapter';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const keychain = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNKeychainManager' ? keychain : registry.getEnforcing(name),
  };
});

const keychain = TurboModuleRegistry.getEnforcing('RNKeychainManager');
const secureStorage = createSecureStorageAdapter();
const service = 'app.onceover.appState';

describe('createSecureStorageAdapter', () => {
  it.each(['keychain', 'KeystoreAESGCM_NoAuth'])(
    'reads the value from %s storage',
    async storage => {
      keychain.getGenericPasswordForOptions.mockResolvedValue({
        service,
        storage,
        username: 'appState',
        password: '{}',
      });

      expect(await secureStorage.getItem('appState')).toBe('{}');
    },
  );

  it('reads a missing item as null', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await secureStorage.getItem('appState')).toBeNull();
  });

  it('does not mistake a read error for a missing item', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValue(
      new Error('User interaction is not allowed.'),
    );

    await expect(secureStorage.getItem('appState')).rejects.toThrow();
  });

  it('stores an item for this device only, without a prompt', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue({service});

    await secureStorage.setItem('appState', '{}');

    expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        service,
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      'appState',
      '{}',
    );
  });

  it('rejects when the item was not stored', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(secureStorage.setItem('appState', '{}')).rejects.toThrow();
  });

  it('removes only the named item', async () => {
    await secureStorage.removeItem('appState');

    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
      service,
    });
  });
});
