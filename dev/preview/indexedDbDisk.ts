import {createStore, entries, promisifyRequest} from 'idb-keyval';
import {createMemoryDisk} from '../fakes/fakeDisk';
import type {DiskValue, FakeDisk} from '../fakes/fakeDisk';

/** Opens a disk that survives page reloads. Each `name` is a separate disk. */
export async function openIndexedDbDisk(name: string): Promise<FakeDisk> {
  const withStore = createStore(`onceover-${name}`, 'disk');

  function persistChange(key: string, value?: DiskValue): Promise<void> {
    return withStore('readwrite', store => {
      if (value === undefined) {
        store.delete(key);
      } else {
        store.put(value, key);
      }
      // An automatic commit would wait for the JavaScript thread, which a phone's does not.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }

  return createMemoryDisk(
    await entries<string, DiskValue>(withStore),
    persistChange,
  );
}
