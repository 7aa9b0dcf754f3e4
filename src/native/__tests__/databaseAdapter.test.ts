import {NativeModules, Platform} from 'react-native';
import initSqlJs from 'sql.js';
import {createDatabaseAdapter} from '../databaseAdapter';
import {installSqliteModule} from './installSqliteModule';

async function openDatabase() {
  const database = createDatabaseAdapter();
  await database.open();
  await database.executeBatch([{sql: 'CREATE TABLE items (name TEXT UNIQUE)'}]);
  return database;
}

function buildInsert(name, conflictClause = '') {
  return {
    sql: `INSERT ${conflictClause} INTO items VALUES (?)`,
    parameters: [name],
  };
}

beforeEach(async () => {
  installSqliteModule(new (await initSqlJs()).Database());
});

// The library remembers an open database, so this test has to come first.
it("rejects with SQLite's message when the file cannot be opened", async () => {
  NativeModules.SQLite.open = (_options, _onSuccess, onError) =>
    setImmediate(onError, 'Unable to open database: file is not a database');

  await expect(createDatabaseAdapter().open()).rejects.toThrow(
    /^Could not open database: .*file is not a database$/,
  );
});

describe.each(['ios', 'android'])('createDatabaseAdapter on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('returns the rows that a batch committed', async () => {
    const database = await openDatabase();
    await database.executeBatch([buildInsert('first'), buildInsert(null)]);

    expect(await database.query('SELECT name FROM items')).toEqual([
      {name: 'first'},
      {name: null},
    ]);
  });

  it('rolls the batch back when a statement fails', async () => {
    const database = await openDatabase();

    await expect(
      database.executeBatch([buildInsert('same'), buildInsert('same')]),
    ).rejects.toThrow('UNIQUE constraint failed');
    expect(await database.query('SELECT name FROM items')).toEqual([]);
  });

  it('commits nothing after SQLite ends the transaction by itself', async () => {
    const database = await openDatabase();

    await expect(
      database.executeBatch([
        buildInsert('same'),
        buildInsert('same', 'OR ROLLBACK'),
        buildInsert('later'),
      ]),
    ).rejects.toThrow();
    expect(await database.query('SELECT name FROM items')).toEqual([]);
  });

  it('isolates a failing batch from a concurrent batch and query', async () => {
    const database = await openDatabase();

    const [, , queryOutcome] = await Promise.allSettled([
      database.executeBatch(['a', 'b', 'a'].map(name => buildInsert(name))),
      database.executeBatch(['c', 'd'].map(name => buildInsert(name))),
      database.query('SELECT name FROM items'),
    ]);

    expect(queryOutcome.value).toEqual([{name: 'c'}, {name: 'd'}]);
  });

  it("rejects a failed query with an Error that has SQLite's message", async () => {
    const database = await openDatabase();

    await expect(database.query('SELECT * FROM missing')).rejects.toEqual(
      new Error('no such table: missing'),
    );
  });
});
