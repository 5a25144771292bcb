/**
 * Reads that are asked for together go as one statement. On phones and in browsers SQLite lies on another thread,
 * and each statement costs five trips there, far more than the read itself.
 */
import type { Sql, SqlValue } from './database';

/** `select` gives one value, as JSON text, or no row. */
export type ReadJson = <T>(select: string, params: SqlValue[]) => Promise<T | undefined>;

interface Waiting {
  select: string;
  params: SqlValue[];
  answer(json: string | null | undefined): void;
  fail(error: unknown): void;
}

/** Far below SQLite's 2,000 columns. */
const READS_PER_STATEMENT = 100;

export function batchReads(sql: Sql): ReadJson {
  const waiting: Waiting[] = [];
  let sending = false;

  async function send(): Promise<void> {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, READS_PER_STATEMENT);
      try {
        const [row] = await sql<Record<number, string | null>>(
          `SELECT ${batch.map(({ select }, index) => `(${select}) AS "${index}"`).join(', ')}`,
          batch.flatMap(({ params }) => params),
        );
        for (const [index, { answer }] of batch.entries()) answer(row?.[index]);
      } catch (error) {
        for (const { fail } of batch) fail(error);
      }
    }
    sending = false;
  }

  return async (select, params) => {
    const json = await new Promise<string | null | undefined>((answer, fail) => {
      waiting.push({ select, params, answer, fail });
      if (!sending) queueMicrotask(send);
      sending = true;
    });
    return json ? JSON.parse(json) : undefined;
  };
}

/** `Promise.all` with names, so that a screen's reads can be asked for together. */
export async function together<Reads extends object>(reads: Reads) {
  const values = await Promise.all(Object.values(reads));
  return Object.fromEntries(Object.keys(reads).map((name, index) => [name, values[index]])) as {
    [Name in keyof Reads]: Awaited<Reads[Name]>;
  };
}
