import { readFile, stat } from 'node:fs/promises';
import { Command } from 'commander';
import { storeList } from '../catalog/catalog';
import { MAX_LIST_MB, readOfficialList } from '../catalog/lists';
import { openDatabase } from '../db/openDatabase';
import { readSettings } from '../settings';
import { pathAsTyped } from './files/fileSource';

async function importList(file: string): Promise<void> {
  const path = pathAsTyped(file);
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (found.size > MAX_LIST_MB * 1e6) throw new Error(`${file} is larger than ${MAX_LIST_MB} MB.`);
  const list = readOfficialList(await readFile(path));
  const db = await openDatabase(readSettings(process.env));
  await storeList(db, list).finally(db.close);

  const { badCode, nameless } = list.skipped;
  if (badCode.length > 0)
    console.error(`Left out ${badCode.length} rows without a valid PZN, such as "${badCode[0]}".`);
  if (nameless > 0) console.error(`Left out ${nameless} rows with neither a name nor a substance.`);
  console.log(`The catalog now has ${list.packs.length} packs for ${list.country}.`);
}

export const catalogCommand = new Command('catalog').description('manage the medicine catalog');

catalogCommand
  .command('import')
  .description(
    "load BfArM's reference database (zip) or Austria's ASP list (CSV), replacing that country's packs",
  )
  .argument('<file>')
  .action(importList);
