/** A record as it is stored, synced and backed up. It may hold a kind or fields from a newer app. */
import { type Moment, wallTimeOf } from '../time/moment';
import { type DiaryRecord, definitionOf, type Kind, registry } from './registry';

export type RawBody = Record<string, unknown>;

export interface Envelope {
  kind: string;
  id: string;
  personId: string;
  version: string;
  /** Null is the deletion mark: final, and without health data. */
  body: RawBody | null;
}

export const isKnownKind = (kind: string): kind is Kind => Object.hasOwn(registry, kind);

export function parentIdOf({ kind, body }: Pick<Envelope, 'kind' | 'body'>): string | null {
  const parent = isKnownKind(kind) ? definitionOf(kind).parent : undefined;
  return (parent && (body?.[`${parent}Id`] as string | undefined)) || null;
}

/** The wall time by which a record is listed, if its kind has one. */
export const listingTimeOf = (body: RawBody | null): number | null =>
  typeof body?.at === 'number' && typeof body.offset === 'number' ? wallTimeOf(body as Moment) : null;

/** Checks a record and returns its body, keeping the fields of `stored` that only a newer app knows. */
export function bodyOf(record: DiaryRecord, stored?: RawBody): RawBody {
  const { schema } = definitionOf(record.kind);
  const unknownFields = Object.entries(stored ?? {}).filter(([field]) => !Object.hasOwn(schema.shape, field));
  return { ...Object.fromEntries(unknownFields), ...schema.parse(record) };
}

/** A deletion is final. Otherwise the greater version wins. */
export const replaces = (incoming: Envelope, held: Envelope | undefined): boolean =>
  !held || (held.body !== null && (incoming.body === null || incoming.version > held.version));
