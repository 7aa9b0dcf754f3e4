import type {Database, SqlStatement} from '../device/database';

export type PreferenceKey = 'theme' | `permission.${string}`;

/** Rows of the `settings` table, which "Delete all data" keeps. */
export type SettingKey =
  PreferenceKey | 'installedAt' | 'firstSavedInspectionId';

export async function readSetting(
  database: Database,
  key: SettingKey,
): Promise<string | null> {
  const [row] = await database.query<{value: string}>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export function buildSettingWrite(
  key: SettingKey,
  value: string,
): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
    parameters: [key, value],
  };
}
