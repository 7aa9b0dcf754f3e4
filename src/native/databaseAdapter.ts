import SQLite from 'react-native-sqlite-storage';
import type {SQLiteDatabase} from 'react-native-sqlite-storage';
import {DATABASE_FILE_NAME} from '../config/storage';
import type {Database, SqlValue} from '../services/device/database';

/** The library's type definitions omit `sqlBatch`. */
interface Connection extends SQLiteDatabase {
  sqlBatch(statements: [string, SqlValue[]][]): Promise<unknown>;
}

/** The library rejects with plain `{message, code}` objects as well as errors. */
function throwAsError(reason: {message: string}): never {
  throw new Error(reason.message);
}

export function createDatabaseAdapter(): Database {
  let connection: Connection | null = null;

  function getConnection(): Connection {
    if (!connection) {
      throw new Error(`Database "${DATABASE_FILE_NAME}" is not open`);
    }
    return connection;
  }

  return {
    async open() {
      SQLite.enablePromise(true);
      connection ??= (await SQLite.openDatabase({
        name: DATABASE_FILE_NAME,
        location: 'default',
      })) as Connection;
    },
    async query(sql, parameters = []) {
      const [resultSet] = await getConnection()
        .executeSql(sql, parameters)
        .catch(throwAsError);
      return resultSet.rows.raw();
    },
    async executeBatch(statements) {
      await getConnection()
        .sqlBatch(statements.map(({sql, parameters = []}) => [sql, parameters]))
        .catch(throwAsError);
    },
  };
}
