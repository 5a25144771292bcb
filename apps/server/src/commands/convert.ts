import { loadEntries } from '@asthma-diary/client/diary/entries';
import { type Language, languages } from '@asthma-diary/core/wording/messages';
import { tidyCsv } from '@asthma-diary/exchange/export/tidyCsv';
import { Option } from 'commander';
import { commandOnFile, type ReadOptions } from './files/options';
import { type DiaryFile, readDiaryFile } from './files/readDiaryFile';

async function contentOf(file: DiaryFile) {
  if ('entries' in file) return { ...file, medicines: [] };
  const { store, person } = await (await import('./files/diaryInMemory')).diaryInMemory(file);
  const medicines = await store.list('medicine', { personId: person.id });
  return { person, medicines, entries: await loadEntries(store, person.id, {}) };
}

async function convert(file: string, { spreadsheet, ...options }: ReadOptions & { spreadsheet?: Language }) {
  const { person, entries, medicines } = await contentOf(await readDiaryFile(file, options));
  // `convert … | head` closes the pipe early.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(
    tidyCsv(entries, { personName: person.name, medicines, weightUnit: 'kg', spreadsheet }),
  );
}

export const convertCommand = commandOnFile('convert')
  .description('print a file as tidy CSV, and the rows that were skipped on standard error')
  .addOption(
    new Option('--spreadsheet <language>', 'write it for a spreadsheet in that language').choices(languages),
  )
  .action(convert);
