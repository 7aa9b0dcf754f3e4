export type DiskValue = string | Uint8Array;

/** Copies each change to storage that outlives the process. */
export type PersistChange = (
  key: string,
  value: DiskValue | undefined,
) => Promise<void>;

export interface WriteFault {
  /** The number of writes that succeed before the fault. */
  writeIndex: number;
  /** A `crash` also fails every later write, until the fault is cleared. */
  kind: 'error' | 'crash';
}

/**
 * The state behind the database, keychain and file system fakes. Fakes created
 * on an existing disk see what the previous launch left.
 */
export interface FakeDisk {
  read(key: string): DiskValue | undefined;
  write(key: string, value: DiskValue): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix?: string): string[];
  setWriteFault(fault: WriteFault | null): void;
  hasWriteFaultOccurred(): boolean;
  /** Called before each SQL statement, keychain write and file operation. */
  throwOnWriteFault(): void;
}

export function createMemoryDisk(
  initialEntries: Iterable<[string, DiskValue]> = [],
  persistChange?: PersistChange,
): FakeDisk {
  const values = new Map(initialEntries);
  let fault: WriteFault | null = null;
  let writeCount = 0;

  return {
    read: key => values.get(key),
    async write(key, value) {
      values.set(key, value);
      await persistChange?.(key, value);
    },
    async remove(key) {
      values.delete(key);
      await persistChange?.(key, undefined);
    },
    listKeys: (prefix = '') =>
      [...values.keys()].filter(key => key.startsWith(prefix)),
    setWriteFault(nextFault) {
      fault = nextFault;
      writeCount = 0;
    },
    hasWriteFaultOccurred: () =>
      fault !== null && writeCount > fault.writeIndex,
    throwOnWriteFault() {
      const writeIndex = writeCount++;
      if (
        fault?.writeIndex === writeIndex ||
        (fault?.kind === 'crash' && writeIndex > fault.writeIndex)
      ) {
        throw new Error(`disk I/O error at write ${writeIndex}`);
      }
    },
  };
}
