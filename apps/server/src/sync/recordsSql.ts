/** Writes the part of the migration that follows from the record registry. */
import { serverFolder } from '../folders';
import { SEPARATOR } from './push';
import { type Column, type RecordTable, recordTables } from './tables';

export const RECORDS_SQL_FILE = new URL('migrations/0001/3-records.sql', serverFolder);

const each = (write: (table: RecordTable) => string, separator = '\n'): string =>
  recordTables.map(write).join(separator);
const list = ({ columns }: RecordTable, write: (column: Column) => string): string =>
  columns.map(write).join(', ');

// A plan made while a table is empty sees no difference between its two indexes, and the wrong one makes a
// sync scan the whole diary. So only a query that says "position > 0" can use the index on positions, and
// such a query asks for an order that only this index gives.
const between = (table: string, after: string, until: string) =>
  `(SELECT * FROM ${table} WHERE user_id = me AND position > 0 AND position > ${after} AND position <= ${until} ORDER BY position) AS found`;
const isDeleted = (id: string) => `EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, ${id}) OFFSET 0)`;

const createTable = ({ name, columns }: RecordTable) => `
CREATE TABLE ${name} (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
${columns.map((column) => `  ${column.name} ${column.type},`).join('\n')}
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON ${name} (user_id, position) WHERE position > 0;
CALL own_rows_only('${name}');`;

const changing = ({ columns }: RecordTable, prefix = ''): string =>
  ['person_id', 'version', ...columns.map(({ name }) => name), 'extra']
    .map((name) => prefix + name)
    .join(', ');

const parsed = ({ kind, name }: RecordTable) => `(
        SELECT literal::${name}, n
        FROM string_to_table(upserts ->> '${kind}', chr(${SEPARATOR.rows.charCodeAt(0)})) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)`;

const insert = (table: RecordTable) => `
  IF upserts ? '${table.kind}' THEN
    INSERT INTO ${table.name} SELECT me, (r).id, head + n, ${changing(table, '(r).')} FROM ${parsed(table)};
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;`;

// New rows take a plain INSERT, which is quicker than ON CONFLICT; the lock on the head rules out a race.
const upsert = (table: RecordTable) => `
  IF upserts ? '${table.kind}' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM ${table.name} WHERE (user_id, id) = (me, (r).id)) AS held
      FROM ${parsed(table)}
    ), added AS (
      INSERT INTO ${table.name} SELECT me, (r).id, position, ${changing(table, '(r).')} FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO ${table.name} SELECT me, (r).id, position, ${changing(table, '(r).')} FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, ${changing(table)}) = (excluded.position, ${changing(table, 'excluded.')})
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;`;

const JUST_DELETED = `(SELECT id FROM ${between('deletions', 'pushed_end', 'head')})`;

const ownerColumns = ({ parentColumn }: RecordTable): string[] => ['person_id', parentColumn ?? []].flat();

// A row just pushed may belong to anything ever deleted, an older one only to what has just been.
const isOrphan = (table: RecordTable) => `CASE WHEN position > pushed_start
          THEN ${['id', ...ownerColumns(table)].map((column) => isDeleted(`found.${column}`)).join(' OR ')}
          ELSE ${ownerColumns(table)
            .map((column) => `${column} IN ${JUST_DELETED}`)
            .join(' OR ')} END`;

const applyDeletions = (table: RecordTable) => {
  const { kind, name, parentKind = 'person' } = table;
  return `
  IF doomed IS NOT NULL THEN DELETE FROM ${name} WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', '${parentKind}'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? '${kind}' THEN
    WITH gone AS (
      DELETE FROM ${name} WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM ${between(name, 'sweep_from', 'pushed_end')}
        WHERE ${isOrphan(table)}))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, '${kind}', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT ${isDeleted('gone.id')};
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || '${kind}'::text; END IF;
  END IF;`;
};

const ENVELOPE = `'","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":`;

function member({ field, name, type, isWord }: Column): string {
  if (isWord) return `'"${field}":"' || ${name}::text || '"'`;
  return `'"${field}":' || ${type === 'text' ? `to_json(${name})` : name}::text`;
}

const changes = (table: RecordTable) => `
    SELECT concat('{"kind":"${table.kind}', ${ENVELOPE}{',
       concat_ws(',', ${list(table, member)}, substr(left(extra, -1), 2)), '}}')
     FROM ${between(table.name, 'seen', 'records_end')}
    UNION ALL`;

export const recordsSql =
  (): string => `-- Generated from the record registry by "npm run generate". Do not edit.
-- "extra" holds, as JSON, the fields that no column can: a newer app's, and text with a NUL or half an emoji.
-- Rows of up to a page stay uncompressed: packing a curve costs more than all else that is done with it.
${each(createTable)}

-- For records that are all new. Returns the new head, or null and stores nothing if one of them is not.
CREATE FUNCTION insert_records(me uuid, upserts jsonb, head bigint) RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE added bigint;
BEGIN${each(insert, '')}
  RETURN head;
EXCEPTION WHEN unique_violation THEN RETURN NULL;
END $$;

-- Keeps the greater version of each record, and returns the new head.
CREATE FUNCTION upsert_records(me uuid, upserts jsonb, head bigint) RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN${each(upsert, '')}
  RETURN head;
END $$;

-- Removes what has just been deleted, and what is or belongs to anything ever deleted. Only the deletion
-- of a person or of a table's parent looks at more of that table than the rows just pushed.
CREATE FUNCTION apply_deletions(me uuid, upserts jsonb, pushed_start bigint, pushed_end bigint, head bigint)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE doomed uuid[]; kinds text[]; sweep_from bigint; added bigint;
BEGIN
  SELECT array_agg(id), array_agg(kind) INTO doomed, kinds FROM ${between('deletions', 'pushed_end', 'head')};${each(applyDeletions, '')}
  RETURN head;
END $$;

-- Envelopes as JSON text, with commas between them.
CREATE FUNCTION changes_between(me uuid, seen bigint, records_end bigint, deletions_end bigint)
RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT coalesce(string_agg(envelope, ','), '') FROM (${each(changes, '')}
    SELECT concat('{"kind":"', kind, ${ENVELOPE}null}')
     FROM ${between('deletions', 'seen', 'deletions_end')}
  ) AS changes(envelope));
END $$;

CREATE FUNCTION record_bytes(me uuid) RETURNS bigint LANGUAGE sql STABLE RETURN
  ${each(({ name }) => `(SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM ${name} AS held WHERE user_id = me) +`, '\n  ')}
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM deletions AS held WHERE user_id = me);

CREATE PROCEDURE delete_records(me uuid) LANGUAGE sql BEGIN ATOMIC
${each(({ name }) => `  DELETE FROM ${name} WHERE user_id = me;`)}
  DELETE FROM deletions WHERE user_id = me;
END;
`;
