import type { DiaryRecord } from '../records/registry';

/** The kinds of record that are lines of the history and of the PDF. */
export const entryKinds = ['reading', 'lowReading', 'symptoms', 'dose', 'stockChange', 'attack'] as const;

export type EntryKind = (typeof entryKinds)[number];
export type Entry = DiaryRecord<EntryKind>;

/** An undone dose stays stored, but no list shows it. */
export const isShown = (entry: Entry): boolean => !(entry.kind === 'dose' && entry.status === 'undone');
