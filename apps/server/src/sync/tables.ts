/** Each kind of record has a table, and each of its fields a column, derived from the registry's schemas. */
import { definitionOf, type Kind, kinds } from '@asthma-diary/core/records/registry';
import { z } from 'zod';

export interface Column {
  field: string;
  name: string;
  type: 'bigint' | 'double precision' | 'boolean' | 'uuid' | 'text' | 'json';
  /** An id or one of a fixed list, which JSON never has to escape. */
  isWord: boolean;
}

export interface RecordTable {
  kind: Kind;
  name: string;
  columns: Column[];
  parentColumn?: string;
  parentKind?: string;
}

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const SQL_TYPES: Record<string, Column['type']> = {
  integer: 'bigint',
  number: 'double precision',
  boolean: 'boolean',
  string: 'text',
  uuid: 'uuid',
};

function tableOf(kind: Kind): RecordTable {
  const { schema, parent } = definitionOf(kind);
  const properties = z.toJSONSchema(schema).properties as Record<
    string,
    { type?: string; format?: string; enum?: unknown[] }
  >;
  return {
    kind,
    name: `${snakeCase(kind)}_records`,
    columns: Object.entries(properties).map(([field, { type = '', format = '', enum: choices }]) => ({
      field,
      name: `"${snakeCase(field)}"`,
      type: SQL_TYPES[format] ?? SQL_TYPES[type] ?? 'json',
      isWord: format === 'uuid' || (type === 'string' && choices !== undefined),
    })),
    parentColumn: parent && `"${snakeCase(parent)}_id"`,
    parentKind: parent,
  };
}

export const recordTables: RecordTable[] = kinds.map(tableOf);
