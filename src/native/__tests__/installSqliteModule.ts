import {NativeModules, Platform} from 'react-native';
import {selectRows} from '../../../dev/fakes/fakeDatabase';

/** As on a phone, a failed statement does not stop the rest of its request. */
function executeNativeStatement(connection, {qid, sql, params}) {
  try {
    const rows = selectRows(connection, sql, params);
    return {qid, type: 'success', result: rows.length > 0 ? {rows} : {}};
  } catch ({message}) {
    const result = Platform.OS === 'ios' ? {code: 5, message} : {message};
    return {qid, type: 'error', result};
  }
}

/** Backs the library's own JavaScript with a native module that runs on the sql.js `connection`. */
export function installSqliteModule(connection): void {
  NativeModules.SQLite = {
    open: (_options, onSuccess) => setImmediate(onSuccess, 'Database opened'),
    backgroundExecuteSqlBatch: ({executes}, onSuccess) =>
      setImmediate(
        onSuccess,
        executes.map(statement =>
          executeNativeStatement(connection, statement),
        ),
      ),
  };
}
