/** Reads a file with the app's own importer, and says on standard error what was not taken. */
import { createHash } from 'node:crypto';
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import type { Person } from '@asthma-diary/core/people/person';
import { createWording } from '@asthma-diary/core/wording/wording';
import { type OpenedBackup, openBackup } from '@asthma-diary/exchange/backup/openBackup';
import type { Source } from '@asthma-diary/exchange/bytes/source';
import { openImport } from '@asthma-diary/exchange/import/openImport';
import { describeFault, describePlace, quoted } from '@asthma-diary/exchange/import/outcome';
import type { Question } from '@asthma-diary/exchange/import/table/readTables';
import { describeProblem, Refusal } from '@asthma-diary/exchange/problems';
import { withFile } from './fileSource';
import type { ReadOptions } from './options';

export type DiaryFile =
  { person: Person; entries: ImportedEntry[] } | { backup: OpenedBackup; personId: string };

const wording = createWording({ language: 'en', weightUnit: 'kg' });

const choosePerson = (names: string[]) =>
  `The file has several people. Choose one with --person: ${names.map((name) => `"${quoted(name)}"`).join(', ')}.`;

function describeQuestion(question: Question): string {
  if (question.about === 'person') return choosePerson(question.names);
  const text = quoted(question.text);
  if (question.about === 'weightUnit')
    return `The weight "${text}" is ambiguous: it has no unit. Pass --weight-unit kg or --weight-unit lb.`;
  const ways = question.meanings.map(([order, date]) => `--date-order ${order}${date && ` (${date})`}`);
  return `${describePlace(question.place, wording)}: the date "${text}" is ambiguous: the day or the month may come first. Pass ${ways.join(' or ')}.`;
}

async function readEntries(source: Source, options: ReadOptions): Promise<DiaryFile> {
  const { birthDate, column: columns = {} } = options;
  const opened = await openImport(source, { now: Date.now(), person: { birthDate }, weightUnit: 'kg' });
  const preview = opened({ ...options, columns });

  const names = preview.columns.map(({ name }) => name);
  const unknown = Object.keys(columns).find((name) => !names.includes(name));
  if (unknown)
    throw new Error(`There is no column "${unknown}". There are: ${names.map(quoted).join(', ')}.`);
  const open = preview.questions.filter((question) =>
    question.about === 'person' ? !question.names.includes(options.person ?? '') : !options[question.about],
  );
  if (open.length > 0) throw new Error(open.map(describeQuestion).join('\n'));

  const unread = preview.columns.filter(
    ({ role, samples }) => role === 'ignore' && samples.some((cell) => Number(cell) !== 0),
  );
  const remarks = preview.skipped.map(
    (skip) => `${describePlace(skip.place, wording)}: ${describeFault(skip, wording)}`,
  );
  if (unread.length > 0)
    remarks.push(`Columns not read (see --column): ${unread.map(({ name }) => quoted(name)).join(', ')}.`);
  if (remarks.length > 0) console.error(remarks.join('\n'));
  if (preview.entries.length === 0)
    throw new Error(
      `No entries were found. ${wording.t(names.length > 0 ? 'exchange.import.nothingFoundBody' : 'exchange.import.nothingFoundApple')}`,
    );
  return { person: { name: preview.personName ?? options.person, birthDate }, entries: preview.entries };
}

async function readBackup(source: Source, { person: wanted }: ReadOptions): Promise<DiaryFile> {
  const backup = await openBackup(source, async (bytes) => createHash('sha256').update(bytes).digest('hex'));
  const people = backup.records.filter(({ kind }) => kind === 'person');
  const names = people.map(({ body }) => body?.name);
  // Someone without a name of their own goes by their id.
  const labels = people.map(({ id }, index) => {
    const name = names[index];
    return typeof name === 'string' && names.indexOf(name) === names.lastIndexOf(name) ? name : id;
  });
  const person = people[wanted === undefined && people.length === 1 ? 0 : labels.indexOf(wanted ?? '')];
  if (!person) throw new Error(choosePerson(labels));
  return { backup, personId: person.id };
}

export const readDiaryFile = (file: string, options: ReadOptions): Promise<DiaryFile> =>
  withFile(file, (source) =>
    readEntries(source, options).catch((error) => {
      if (error instanceof Refusal && error.problem.cause === 'isBackup') return readBackup(source, options);
      throw error;
    }),
  ).catch((error) => {
    throw error instanceof Refusal ? new Error(`${file}: ${describeProblem(error.problem, wording)}`) : error;
  });
