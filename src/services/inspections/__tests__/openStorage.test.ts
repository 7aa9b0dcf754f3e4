import {readFileSync} from 'node:fs';
import {DATABASE_DISK_KEY} from '../../../../dev/fakes/fakeDatabase';
import {createMemoryDisk} from '../../../../dev/fakes/fakeDisk';
import {
  createStorageFakes,
  launchStorage,
} from '../../../../test/builders/launchStorage';
import expectedRecords from '../../../../test/fixtures/database-v1.records.json';
import {muteWarnings} from '../../../../test/muteWarnings';
import {migrateDatabase, MIGRATIONS} from '../migrations';
import {openStorage} from '../openStorage';

muteWarnings();

function readFixture() {
  return new Uint8Array(readFileSync('test/fixtures/database-v1.sqlite'));
}

function createDisk(databaseBytes) {
  return createMemoryDisk([[DATABASE_DISK_KEY, databaseBytes]]);
}

describe('a version 1 database', () => {
  it.each(expectedRecords.map(record => [record.inspection.id, record]))(
    'opens with record %s whole',
    async (id, expectedRecord) => {
      const {store} = await launchStorage(createDisk(readFixture()));

      expect(await store.loadRecord(id)).toEqual(expectedRecord);
    },
  );

  it('opens with its list, draft, preference and used free save', async () => {
    const app = await launchStorage(createDisk(readFixture()));

    expect((await app.store.listSummaries()).summaries).toHaveLength(2);
    expect(app.session.getState().draft.inspection.status).toBe('draft');
    expect(await app.store.getPreference('theme')).toBe('dark');
    expect(await app.freeSave.checkAvailability()).toBe(false);
  });
});

describe('a database that cannot be used', () => {
  const PAGE_SIZE_BYTES = 4096;
  const USER_VERSION_OFFSET = 63;

  it.each([
    ['has a damaged header', 'corrupt', bytes => bytes.fill(0x5a, 0, 100)],
    [
      'has damaged pages',
      'corrupt',
      bytes => bytes.fill(0x5a, PAGE_SIZE_BYTES),
    ],
    [
      'is from a newer version',
      'newerVersion',
      bytes =>
        bytes.fill(
          MIGRATIONS.length + 1,
          USER_VERSION_OFFSET,
          USER_VERSION_OFFSET + 1,
        ),
    ],
  ])('is left untouched when it %s', async (_case, expectedStatus, alter) => {
    const fakes = await createStorageFakes(createDisk(alter(readFixture())));
    const executeBatch = jest.spyOn(fakes.database, 'executeBatch');

    expect(await openStorage(fakes)).toEqual({status: expectedStatus});
    expect(executeBatch).not.toHaveBeenCalled();
  });

  it('opens on a retry once the disk has space', async () => {
    const fakes = await createStorageFakes(undefined, {diskSpace: 'full'});
    expect(await openStorage(fakes)).toEqual({status: 'failed'});

    fakes.updateScenario({diskSpace: 'available'});

    expect((await openStorage(fakes)).status).toBe('ready');
  });
});

describe('migrateDatabase', () => {
  const ADD_COLUMN = 'ALTER TABLE inspections ADD COLUMN colour TEXT';

  it('applies only the migrations that are missing', async () => {
    const {database} = await launchStorage(createDisk(readFixture()));

    await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);

    expect(await database.query('SELECT colour FROM inspections')).toHaveLength(
      3,
    );
  });

  it('keeps the previous schema and version when a migration fails', async () => {
    const {database} = await launchStorage();

    await expect(
      migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN, 'NOT SQL']]),
    ).rejects.toThrow();

    expect(await database.query('PRAGMA user_version')).toEqual([
      {user_version: MIGRATIONS.length},
    ]);
    await expect(
      database.query('SELECT colour FROM inspections'),
    ).rejects.toThrow();
  });
});
