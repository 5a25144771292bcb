import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import type { Source } from '../bytes/source';
import { tidyCsv } from '../export/tidyCsv';
import { openImport } from '../import/openImport';
import type { ImportContext } from '../import/outcome';
import type { Choices, Preview } from '../import/table/readTables';

export const context: ImportContext = { now: Date.UTC(2027, 0, 1), person: {}, weightUnit: 'kg' };

export const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url));

export const sourceOf = (bytes: Uint8Array): Source => ({
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
});

export const checksum = async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const read = async (file: string | Uint8Array, choices?: Choices, own?: Partial<ImportContext>) =>
  (await openImport(sourceOf(typeof file === 'string' ? strToU8(file) : file), { ...context, ...own }))(
    choices,
  );

/** Each entry as "time type value part reliever blows". */
export const linesOf = ({ entries }: Preview) =>
  tidyCsv(
    entries.map((entry) => ({ ...entry, note: undefined })),
    { weightUnit: 'kg' },
  )
    .trim()
    .split('\n')
    .slice(1)
    .map((line) =>
      line
        .split(',')
        .filter((cell, index) => cell && [0, 1, 2, 4, 6, 7].includes(index))
        .join(' '),
    );

export const skipsOf = ({ skipped }: Preview) =>
  skipped.map(({ place, reason }) => `${'row' in place ? place.row : place.label} ${reason}`);

export const causeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'accepted',
    (error) => error.problem?.cause ?? Promise.reject(error),
  );
