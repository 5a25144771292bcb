/** Writes the part of the migration that follows from the record registry. */
import { serverFolder } from '../folders';
import { type Column, type RecordTable, recordTables } from './tables';

export const RECORDS_SQL_FILE = new URL('migrations/0001/3-records.sql', serverFolder);

const each = (write: (table: RecordTable) => string, separator = '\n'): string =>
  recordTables.map(write).join(separator);
const list = ({ columns }: RecordTable, write: (column: Column) => string): string =>
  columns.map(write).join(', ');

const createTable = ({ name, columns }: RecordTable) => `
CREATE TABLE ${name} (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  position bigint NOT NULL,
${columns.map((column) => `  ${column.name} ${column.type},`).join('\n')}
  extra text,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON ${name} (user_id, position);
CALL own_rows_only('${name}');`;

const upsert = (table: RecordTable) => `
  IF upserts ? '${table.kind}' THEN
    WITH written AS (
      INSERT INTO ${table.name} AS held
      SELECT me, _id, _person, _version, head + row_number() OVER (), ${list(table, ({ field }) => `"${field}"`)}, _extra
      FROM jsonb_to_recordset(upserts -> '${table.kind}')
        AS pushed(_id uuid, _person uuid, _version text, ${list(table, ({ field, type }) => `"${field}" ${type}`)}, _extra text)
      ON CONFLICT (user_id, id) DO UPDATE
      SET (person_id, version, position, ${list(table, ({ name }) => name)}, extra) =
        (excluded.person_id, excluded.version, excluded.position, ${list(table, ({ name }) => `excluded.${name}`)}, excluded.extra)
      WHERE excluded.version > held.version
      RETURNING position
    ) SELECT coalesce(max(position), head) INTO head FROM written;
  END IF;`;

const applyDeletions = ({ kind, name, parentColumn }: RecordTable) => `
  IF doomed IS NOT NULL THEN DELETE FROM ${name} WHERE user_id = me AND id = ANY (doomed); END IF;
  IF sweep_from = 0 OR upserts ? '${kind}' THEN
    WITH gone AS (
      DELETE FROM ${name} AS held WHERE user_id = me AND position > sweep_from AND EXISTS (
        SELECT FROM deletions WHERE user_id = me AND id IN (${['id', 'person_id', parentColumn ?? []]
          .flat()
          .map((column) => `held.${column}`)
          .join(', ')}) OFFSET 0)
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, '${kind}', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id));
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;`;

const ENVELOPE = `'","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":`;

function member({ field, name, type }: Column): string {
  const json = type === 'text' || type === 'uuid' ? `to_json(${name})` : name;
  return `'"${field}":' || ${json}::text`;
}

const changes = (table: RecordTable) => `
    (SELECT position, concat('{"kind":"${table.kind}', ${ENVELOPE}{',
       concat_ws(',', ${list(table, member)}, substr(left(extra, -1), 2)), '}}') AS envelope
     FROM ${table.name} WHERE user_id = me AND position > seen AND position <= records_end ORDER BY position)
    UNION ALL`;

const ownerKinds = new Set(['person', ...recordTables.flatMap(({ parentKind }) => parentKind ?? [])]);

export const recordsSql =
  (): string => `-- Generated from the record registry by "npm run generate". Do not edit.
-- "extra" holds, as JSON, the fields that no column can: a newer app's, and text with a NUL or half an emoji.
${each(createTable)}

-- Keeps the greater version of each record, and returns the new head.
CREATE FUNCTION upsert_records(me uuid, upserts jsonb, head bigint) RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN${each(upsert, '')}
  RETURN head;
END $$;

-- Removes what has just been deleted, and what is or belongs to anything ever deleted. Only the deletion
-- of a record that can have children looks at more than the rows just pushed.
CREATE FUNCTION apply_deletions(me uuid, upserts jsonb, sweep_from bigint, pushed_end bigint, head bigint)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE doomed uuid[]; added bigint;
BEGIN
  SELECT array_agg(id), CASE WHEN bool_or(kind IN (${[...ownerKinds].map((kind) => `'${kind}'`).join(', ')})) THEN 0 ELSE sweep_from END
  INTO doomed, sweep_from FROM deletions WHERE user_id = me AND position > pushed_end;${each(applyDeletions, '')}
  RETURN head;
END $$;

-- Envelopes as JSON text, in the order of their positions.
CREATE FUNCTION changes_between(me uuid, seen bigint, records_end bigint, deletions_end bigint)
RETURNS refcursor LANGUAGE plpgsql AS $$
DECLARE changes refcursor;
BEGIN
  OPEN changes NO SCROLL FOR${each(changes, '')}
    (SELECT position, concat('{"kind":"', kind, ${ENVELOPE}null}')
     FROM deletions WHERE user_id = me AND position > seen AND position <= deletions_end ORDER BY position)
    ORDER BY position;
  RETURN changes;
END $$;

CREATE FUNCTION record_bytes(me uuid) RETURNS bigint LANGUAGE sql STABLE RETURN
  ${each(({ name }) => `(SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM ${name} AS held WHERE user_id = me) +`, '\n  ')}
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM deletions AS held WHERE user_id = me);

CREATE PROCEDURE delete_records(me uuid) LANGUAGE sql BEGIN ATOMIC
${each(({ name }) => `  DELETE FROM ${name} WHERE user_id = me;`)}
  DELETE FROM deletions WHERE user_id = me;
END;
`;
