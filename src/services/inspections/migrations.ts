import type {Database} from '../device/database';

/** The statements that upgrade the schema by one version. */
export type Migration = readonly string[];

/** Index `n` upgrades version `n` to `n + 1`. Never edit a released entry. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE inspections (
      id TEXT PRIMARY KEY NOT NULL,
      title TEXT NOT NULL,
      search_title TEXT NOT NULL,
      mode TEXT NOT NULL,
      asking_price REAL,
      currency_code TEXT NOT NULL,
      target TEXT NOT NULL,
      phone_family TEXT NOT NULL,
      status TEXT NOT NULL,
      created_at TEXT NOT NULL,
      completed_at TEXT,
      verdict TEXT,
      suggested_discount_pct INTEGER NOT NULL,
      notes TEXT NOT NULL,
      optional_fields TEXT NOT NULL
    )`,
    `CREATE INDEX inspections_by_status_and_date
      ON inspections (status, created_at, id, search_title)`,
    `CREATE TABLE identity_checks (
      inspection_id TEXT NOT NULL REFERENCES inspections (id),
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      result TEXT NOT NULL,
      value TEXT NOT NULL,
      source_image_path TEXT,
      optional_fields TEXT NOT NULL,
      PRIMARY KEY (inspection_id, kind)
    ) WITHOUT ROWID`,
    `CREATE TABLE test_results (
      inspection_id TEXT NOT NULL REFERENCES inspections (id),
      step INTEGER NOT NULL,
      id TEXT NOT NULL,
      key TEXT NOT NULL,
      result TEXT NOT NULL,
      measurement REAL,
      unit TEXT,
      detail TEXT NOT NULL,
      attempts INTEGER NOT NULL,
      optional_fields TEXT NOT NULL,
      PRIMARY KEY (inspection_id, step)
    ) WITHOUT ROWID`,
    `CREATE TABLE checklist_answers (
      inspection_id TEXT NOT NULL REFERENCES inspections (id),
      key TEXT NOT NULL,
      position INTEGER NOT NULL,
      result TEXT NOT NULL,
      PRIMARY KEY (inspection_id, key)
    ) WITHOUT ROWID`,
    `CREATE TABLE report_files (
      inspection_id TEXT PRIMARY KEY NOT NULL REFERENCES inspections (id),
      path TEXT NOT NULL,
      watermarked INTEGER NOT NULL,
      locale TEXT NOT NULL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE settings (
      key TEXT PRIMARY KEY NOT NULL,
      value TEXT NOT NULL
    )`,
  ],
];

export type MigrationOutcome = 'current' | 'newerVersion';

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<MigrationOutcome> {
  const [{user_version: storedVersion}] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    return 'newerVersion';
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.executeBatch(
      [...migrations[version], `PRAGMA user_version = ${version + 1}`].map(
        sql => ({sql}),
      ),
    );
  }
  return 'current';
}
