import type {Database as SqlJsDatabase, SqlJsStatic} from 'sql.js';
import type {Database, SqlValue} from '../../src/services/device/database';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeDisk} from './fakeDisk';

export const DATABASE_DISK_KEY = 'database';

export function selectRows<Row>(
  connection: SqlJsDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  const statement = connection.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite (sql.js), whose file is written to `disk` after each commit. */
export function createFakeDatabase(
  scenarioStore: ScenarioStore,
  disk: FakeDisk,
  sqlJs: SqlJsStatic,
): Database {
  let openConnection: SqlJsDatabase | null = null;

  function getConnection(): SqlJsDatabase {
    if (!openConnection) {
      throw new Error('database not open');
    }
    return openConnection;
  }

  function openFile(): SqlJsDatabase {
    switch (scenarioStore.getScenario().databaseFile) {
      case 'unopenable':
        throw new Error('Could not open database');
      case 'corrupt':
        return new sqlJs.Database(new Uint8Array(4096).fill(0x5a));
      case 'newerVersion':
        return new sqlJs.Database().run('PRAGMA user_version = 1000');
      case 'healthy': {
        const bytes = disk.read(DATABASE_DISK_KEY) as Uint8Array | undefined;
        return new sqlJs.Database(bytes?.slice());
      }
    }
  }

  async function writeFile(connection: SqlJsDatabase): Promise<void> {
    // `export` reopens the connection, which resets this pragma.
    const [{foreign_keys}] = selectRows<{foreign_keys: number}>(
      connection,
      'PRAGMA foreign_keys',
    );
    const bytes = connection.export();
    connection.run(`PRAGMA foreign_keys = ${foreign_keys}`);
    await disk.write(DATABASE_DISK_KEY, bytes);
  }

  return {
    async open() {
      openConnection?.close();
      openConnection = null;
      openConnection = openFile();
    },
    // Android binds SELECT parameters as strings.
    query: async (sql, parameters = []) =>
      selectRows(getConnection(), sql, parameters.map(String)),
    async executeBatch(statements) {
      const connection = getConnection();
      if (scenarioStore.getScenario().diskSpace === 'full') {
        throw new Error('database or disk is full');
      }
      connection.run('BEGIN');
      try {
        for (const {sql, parameters} of [...statements, {sql: 'COMMIT'}]) {
          disk.throwOnWriteFault();
          connection.run(sql, parameters);
        }
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await writeFile(connection);
    },
  };
}
