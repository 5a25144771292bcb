/** Why a whole file is not taken, and the limits behind some of the causes. */
import { MEGABYTE } from '@asthma-diary/core/files/file';
import type { Wording } from '@asthma-diary/core/wording/wording';

const GIGABYTE = 1024 * MEGABYTE;

export const limits = {
  /** A CSV or Excel file. */
  tableBytes: 20 * MEGABYTE,
  /** Its XML is about five times as long as the same table in CSV. */
  unpackedWorkbookBytes: 100 * MEGABYTE,
  columns: 200,
  appleBytes: 8 * GIGABYTE,
  /** Rows of a table, and entries from any file. */
  entries: 200_000,
  backupBytes: 2 * GIGABYTE,
  backupRecordsBytes: 200 * MEGABYTE,
};

export type Problem =
  | { cause: 'tooLarge' | 'unpacksTooLarge'; maxBytes: number }
  | { cause: 'tooManyRows' | 'tooManyColumns'; max: number }
  | { cause: 'openQuote'; row: number }
  | {
      cause:
        | 'empty'
        | 'unsupported'
        | 'otherSpreadsheet'
        | 'otherZip'
        | 'damaged'
        | 'isBackup'
        | 'notBackup'
        | 'damagedBackup'
        | 'newerBackup';
    };

export class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.cause);
  }
}

export function describeLimit(maxBytes: number, { format }: Wording): string {
  const [unit, symbol] = maxBytes >= GIGABYTE ? [GIGABYTE, 'GB'] : [MEGABYTE, 'MB'];
  return format.withUnit(format.number(maxBytes / unit), symbol);
}

export const describeProblem = (problem: Problem, wording: Wording): string =>
  wording.t(
    `exchange.problem.${problem.cause}`,
    'maxBytes' in problem ? { max: describeLimit(problem.maxBytes, wording) } : problem,
  );
