import SQLite from 'react-native-sqlite-storage';
import type {SQLiteDatabase, Transaction} from 'react-native-sqlite-storage';
import {DATABASE_FILE_NAME} from '../config/storage';
import type {Database, SqlStatement} from '../services/device/database';

interface QueryConnection {
  /** The library's type definitions give this callback a transaction argument. */
  executeSql(
    sql: string,
    parameters: unknown[],
    onSuccess: (resultSet: SQLite.ResultSet) => void,
    onError: (error: SQLite.SQLError) => void,
  ): void;
}

type Connection = QueryConnection & Pick<SQLiteDatabase, 'transaction'>;

/** The native modules report failures as plain `{message, code}` objects. */
function convertToError({message}: SQLite.SQLError): Error {
  return new Error(message);
}

/**
 * `sqlBatch` keeps executing after a failed statement. A full disk can roll the
 * transaction back by itself, and the remaining statements would then commit on
 * their own. So each statement is sent only after the previous one succeeded.
 * The library queues every other query and transaction until this one ends.
 */
function executeInSequence(
  transaction: Transaction,
  [statement, ...remainingStatements]: SqlStatement[],
): void {
  if (statement) {
    transaction.executeSql(statement.sql, statement.parameters ?? [], () =>
      executeInSequence(transaction, remainingStatements),
    );
  }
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
      connection ??= await new Promise<Connection>((resolve, reject) => {
        SQLite.openDatabase(
          {name: DATABASE_FILE_NAME, location: 'default'},
          database => resolve(database as unknown as Connection),
          error => reject(convertToError(error)),
        );
      });
    },
    query: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        getConnection().executeSql(
          sql,
          parameters,
          resultSet => resolve(resultSet.rows.raw()),
          error => reject(convertToError(error)),
        );
      }),
    executeBatch: statements =>
      new Promise((resolve, reject) => {
        getConnection().transaction(
          transaction => executeInSequence(transaction, statements),
          error => reject(convertToError(error)),
          () => resolve(),
        );
      }),
  };
}
