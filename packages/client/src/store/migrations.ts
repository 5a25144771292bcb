import type { SqlConnection } from './database';

/** `PRAGMA user_version` counts the migrations that a database has had. */
const migrations = [
  `CREATE TABLE records (
     id        TEXT PRIMARY KEY,
     kind      TEXT NOT NULL,
     person_id TEXT NOT NULL,
     parent_id TEXT,
     time      INTEGER,          -- wall time, so that a range of dates is a range of this column
     version   TEXT NOT NULL,
     body      TEXT,             -- JSON; NULL is the deletion mark
     dirty     INTEGER NOT NULL, -- the outbox: 1 until the server has this version
     refusal   TEXT              -- why the server did not take this version
   );
   CREATE INDEX records_by_time ON records (kind, person_id, time) WHERE body IS NOT NULL;
   CREATE INDEX records_by_parent ON records (parent_id, kind, time) WHERE parent_id IS NOT NULL;
   CREATE INDEX records_outbox ON records (dirty, refusal) WHERE dirty = 1;
   CREATE INDEX records_by_due_date ON records (parent_id, kind, body ->> 'dueDate') WHERE body ->> 'dueDate' IS NOT NULL;
   CREATE TABLE notes (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE files (id TEXT PRIMARY KEY, upload TEXT NOT NULL);
   CREATE TABLE file_parts (id TEXT NOT NULL, start INTEGER NOT NULL, bytes BLOB NOT NULL, PRIMARY KEY (id, start));
   CREATE TRIGGER remove_file AFTER INSERT ON records WHEN new.body IS NULL BEGIN
     DELETE FROM files WHERE id = new.id;
     DELETE FROM file_parts WHERE id = new.id;
   END;

   -- What a record's children before an instant add up to. Any write to them, or to the record, drops it.
   CREATE TABLE checkpoints (parent_id TEXT PRIMARY KEY, at INTEGER NOT NULL, state TEXT NOT NULL);
   CREATE TRIGGER outdate_checkpoints BEFORE INSERT ON records BEGIN
     DELETE FROM checkpoints
     WHERE (parent_id = NEW.parent_id AND at > NEW.body ->> 'at')
        OR (parent_id = NEW.id AND NEW.body IS NULL)
        OR EXISTS (SELECT 1 FROM records AS replaced WHERE id = NEW.id
                   AND replaced.parent_id = checkpoints.parent_id AND checkpoints.at > body ->> 'at');
   END;`,
];

const settings = [
  // Deleted entries are overwritten in the file, not just unlinked.
  'PRAGMA secure_delete = ON',
  // Up to 32 MB. With the usual 2 MB, an import or a restore writes the same index pages over and over.
  'PRAGMA cache_size = -32768',
  'PRAGMA temp_store = MEMORY',
].join(';');

export class NewerDatabaseError extends Error {
  constructor() {
    super('This diary was written by a newer version of the app');
  }
}

export async function migrate(connection: SqlConnection): Promise<void> {
  await connection.exec(settings);
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  const applied = row?.user_version ?? 0;
  if (applied > migrations.length) throw new NewerDatabaseError();
  for (const [index, migration] of migrations.entries()) {
    if (index < applied) continue;
    await connection.exec(`BEGIN; ${migration} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
