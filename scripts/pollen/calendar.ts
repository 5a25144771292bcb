/** Computes the bundled pollen calendar. docs/pollen.md describes the three files. */
import { writeFileSync } from 'node:fs';
import { dwdRegions } from '@asthma-diary/core/pollen/place';
import { type BySpecies, bySpecies, levelOfCount } from '@asthma-diary/core/pollen/scale';
import { max } from 'd3-array';
import { averageSeasons, type Observation, readDwdArchive, readRows } from './archive';

const TABLE = new URL('../../packages/core/src/pollen/tables/calendar.json', import.meta.url);

/** The daily means from 06:00 to 06:00 UTC. */
const SWISS_COLUMNS: BySpecies<string> = {
  hazel: 'kacoryd0',
  alder: 'kaalnud0',
  ash: 'kafraxd0',
  birch: 'kabetud0',
  beech: 'kafagud0',
  oak: 'kaquerd0',
  grasses: 'khpoacd0',
};

/** Twenty recent years of one method: counting became automatic in 2023, and the two must not be mixed. */
const SWISS_YEARS = { from: '2003', until: '2023' };

const readSwissCounts = (path: string): Observation[] =>
  readRows(path)
    .map((row) => ({
      date:
        row.termin?.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3') ??
        String(row.reference_timestamp).replace(/^(\d\d)\.(\d\d)\.(\d{4}).*/, '$3-$2-$1'),
      levels: bySpecies((species) => {
        const count = row[SWISS_COLUMNS[species] ?? ''];
        return count ? levelOfCount(species, Number(count)) : undefined;
      }),
    }))
    .filter(({ date }) => date >= SWISS_YEARS.from && date < SWISS_YEARS.until);

const [dwdPath, baselPath, zurichPath] = process.argv.slice(2);
if (!dwdPath || !baselPath || !zurichPath) throw new Error('Give three files: DWD_ARCHIVE BASEL ZURICH');

const archive = readDwdArchive(dwdPath);
const seasonsIn = (...ids: string[]) => averageSeasons(archive.filter(({ region }) => ids.includes(region)));

writeFileSync(
  TABLE,
  JSON.stringify({
    credit:
      'Datenbasis: Deutscher Wetterdienst, Einzelwerte gemittelt. Source: MeteoSwiss, CC BY 4.0, averaged.',
    dwdUntil: max(archive, ({ date }) => date),
    regions: {
      ...Object.fromEntries(dwdRegions.map((id) => [id, seasonsIn(id)])),
      basel: averageSeasons(readSwissCounts(baselPath)),
      zurich: averageSeasons(readSwissCounts(zurichPath)),
      austria: seasonsIn('121', '122'),
    },
  }),
);
