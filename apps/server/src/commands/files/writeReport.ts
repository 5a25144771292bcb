import { readFile, writeFile } from 'node:fs/promises';
import { loadHistoryPage } from '@asthma-diary/client/diary/entries';
import { loadReport } from '@asthma-diary/client/report/loadReport';
import { rangeProblem, reportTopics } from '@asthma-diary/core/report/content';
import { addDays, type LocalDate } from '@asthma-diary/core/time/dates';
import { dateOf, momentOf } from '@asthma-diary/core/time/moment';
import type { Language } from '@asthma-diary/core/wording/messages';
import { createWording } from '@asthma-diary/core/wording/wording';
import { makeReport } from '@asthma-diary/report/report';
import { serverFolder } from '../../folders';
import { diaryInMemory } from './diaryInMemory';
import { pathAsTyped } from './fileSource';
import type { ReadOptions } from './options';
import { readDiaryFile } from './readDiaryFile';

export interface ReportOptions extends ReadOptions {
  out: string;
  from?: LocalDate;
  to?: LocalDate;
  best?: number;
  language: Language;
}

const DAYS_IN_A_YEAR = 365;

export async function writeReport(file: string, options: ReportOptions): Promise<void> {
  const { out, best, language, weightUnit = 'kg' } = options;
  if (pathAsTyped(out) === pathAsTyped(file)) throw new Error('--out names the file that is to be read.');
  const { store, person } = await diaryInMemory(await readDiaryFile(file, options));

  const latest = options.to ?? (options.from && addDays(options.from, DAYS_IN_A_YEAR - 1));
  const [last] = (await loadHistoryPage(store, person.id, latest)).entries;
  const nothing = new Error('There are no entries in this period.');
  if (!last) throw nothing;
  const to = options.to ?? dateOf(last);
  const widest = { from: options.from ?? addDays(to, 1 - DAYS_IN_A_YEAR), to };
  const problem = rangeProblem(widest);
  if (problem === 'tooLong') throw new Error('A report covers at most a year.');
  if (problem) throw options.to ? new Error('--from is after --to.') : nothing;
  const load = (range: typeof widest) => loadReport(store, person, { range, topics: [...reportTopics] });
  const [first] = (await load(widest)).entries;
  if (!first) throw nothing;

  if (best) {
    await store.remove((await store.list('personalBest', { personId: person.id })).map(({ id }) => id));
    await store.save([
      { kind: 'personalBest', id: store.newId(), personId: person.id, ...momentOf(first), value: best },
    ]);
  }
  const range = { from: options.from ?? dateOf(first), to };
  const pdf = await makeReport(await load(range), {
    wording: createWording({ language, weightUnit }),
    loadFont: (name) => readFile(new URL(`fonts/${name}.ttf`, serverFolder)),
  });
  await writeFile(pathAsTyped(out), pdf, { mode: 0o600 });
  console.log(`Wrote ${out}, for ${range.from} to ${range.to}.`);
  if (!options.from && (await loadHistoryPage(store, person.id, addDays(widest.from, -1))).entries.length > 0)
    console.error('A report covers at most a year. Choose an earlier one with --from or --to.');
}
