/** Computes the bundled table of postcode areas, and says how well it places the postcodes it came from. */
import { writeFileSync } from 'node:fs';
import { type Country, countries, kilometresBetween, toTenth } from '@asthma-diary/core/pollen/place';
import { ascending, median, quantile } from 'd3-array';
import { readRows } from './archive';

const TABLE = new URL('../../packages/core/src/pollen/tables/postcodes.json', import.meta.url);

const codes = process.argv
  .slice(2)
  .flatMap(readRows)
  .map(({ country, postcode = '', lat, lon, dwd_region }) => ({
    country: country as Country,
    postcode: postcode.replace(/^(L|LV)-|[ -]/g, ''),
    lat: Number(lat),
    lon: Number(lon),
    region: dwd_region || undefined,
  }))
  .sort((a, b) => ascending(a.postcode, b.postcode));

type Code = (typeof codes)[number];

/** An area is a run of postcodes with the same first digits and, in Germany, the same DWD region. */
function areasOf(country: Country): string {
  const keyOf = ({ postcode, region }: Code) =>
    `${postcode.slice(0, country === 'DE' ? 3 : 2)} ${postcode.length} ${region}`;
  const runs: Code[][] = [];
  for (const code of codes.filter((each) => each.country === country)) {
    const run = runs.at(-1);
    if (run?.[0] && keyOf(run[0]) === keyOf(code)) run.push(code);
    else runs.push([code]);
  }
  if (runs.length === 0) throw new Error(`The files hold no postcodes of ${country}`);
  const centre = (run: Code[], axis: 'lat' | 'lon') => toTenth(median(run, (code) => code[axis]) ?? 0);
  return runs
    .map((run) =>
      [run[0]?.postcode, run.at(-1)?.postcode, centre(run, 'lat'), centre(run, 'lon'), run[0]?.region]
        .join(' ')
        .trim(),
    )
    .join(';');
}

writeFileSync(
  TABLE,
  JSON.stringify({
    credit: 'GeoNames (geonames.org), CC BY 4.0, modified',
    areas: Object.fromEntries(countries.map((country) => [country, areasOf(country)])),
  }),
);

// Imported only now, so that it reads the table just written.
const { placeAt, placeOfPostcode } = await import('@asthma-diary/core/pollen/postcodes');
const german = codes.filter(({ country }) => country === 'DE');
const others = codes.filter(({ country }) => country !== 'DE');
const shareOf = (list: Code[], holds: (code: Code) => unknown) => list.filter(holds).length / list.length;
const distances = others.map((code) => {
  const place = placeOfPostcode(code.country, code.postcode);
  return place ? kilometresBetween(code, place) : Number.POSITIVE_INFINITY;
});
console.log({
  rightRegionByPostcode: shareOf(
    german,
    (code) => placeOfPostcode('DE', code.postcode)?.region === code.region,
  ),
  rightRegionByPosition: shareOf(german, (code) => placeAt(code.lat, code.lon).region === code.region),
  othersUnknown: distances.filter((distance) => !Number.isFinite(distance)).length,
  othersMedianKm: median(distances),
  others95thPercentileKm: quantile(distances, 0.95),
});
