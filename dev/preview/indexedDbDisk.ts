import {createStore, del, entries, set} from 'idb-keyval';
import {createMemoryDisk} from '../fakes/fakeDisk';
import type {DiskValue, FakeDisk} from '../fakes/fakeDisk';

/** Opens a disk that survives page reloads. Each `name` is a separate disk. */
export async function openIndexedDbDisk(name: string): Promise<FakeDisk> {
  const store = createStore(`onceover-${name}`, 'disk');
  return createMemoryDisk(
    await entries<string, DiskValue>(store),
    (key, value) =>
      value === undefined ? del(key, store) : set(key, value, store),
  );
}
