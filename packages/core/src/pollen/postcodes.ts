/** Finds a place on the device, from a table of postcode areas. Import it lazily: the table is large. */
import { least } from 'd3-array';
import { type Country, countries, kilometresBetween, type Place, type Region, toTenth } from './place';
import table from './tables/postcodes.json';

/** A run of postcodes with its centre: `first last lat lon`, and in Germany its DWD region. */
function readAreas(country: Country) {
  return table.areas[country].split(';').map((area) => {
    const [first = '', last = '', lat, lon, region] = area.split(' ');
    return { country, first, last, lat: Number(lat), lon: Number(lon), region: region as Region | undefined };
  });
}

const AREAS = countries.flatMap(readAreas);

type Area = (typeof AREAS)[number];

const STATIONS = [
  { region: 'basel', lat: 47.56, lon: 7.58 },
  { region: 'zurich', lat: 47.38, lon: 8.57 },
] as const;

function regionOf(area: Area): Region | undefined {
  if (area.country === 'AT') return 'austria';
  if (area.country !== 'CH' && area.country !== 'LI') return area.region;
  return least(STATIONS, (station) => kilometresBetween(area, station))?.region;
}

/** What may follow the part that the table holds. */
const SUFFIXES: Partial<Record<Country, RegExp>> = {
  NL: /^(\d{4})[A-Z]{2}$/,
  PT: /^(\d{4})\d{3}$/,
  IE: /^(\w{3})\w{4}$/,
  MT: /^([A-Z]{3})\d{4}$/,
  FR: /^(\d{5})CEDEX\d*$/,
};

/** "D-10115", "798 62" and "1012 ab" are all read as people mean them. */
function cleanPostcode(country: Country, typed: string): string {
  const compact = typed.toUpperCase().replace(/[\s\p{Pd}]/gu, '');
  const hasLetters = country === 'IE' || country === 'MT';
  const bare = hasLetters ? compact : compact.replace(new RegExp(`^(${country}|${country[0]})`), '');
  return SUFFIXES[country]?.exec(bare)?.[1] ?? bare;
}

export function placeOfPostcode(country: Country, typed: string): Place | undefined {
  const postcode = cleanPostcode(country, typed);
  const shape = country === 'IE' || country === 'MT' ? /^[0-9A-Z]+$/ : /^\d+$/;
  const area = AREAS.find(
    ({ country: own, first, last }) =>
      own === country && postcode.length === first.length && first <= postcode && postcode <= last,
  );
  if (!area || !shape.test(postcode)) return undefined;
  return { country, postcode, lat: area.lat, lon: area.lon, region: regionOf(area) };
}

/** Further than this from every area, a position is in no region that we know. */
const REACH_KM = 50;

/** The exact position goes no further than this function. */
export function placeAt(lat: number, lon: number): Place {
  const exact = { lat, lon };
  const area = least(AREAS, (each) => kilometresBetween(exact, each));
  const region = area && kilometresBetween(exact, area) <= REACH_KM ? regionOf(area) : undefined;
  return { lat: toTenth(lat), lon: toTenth(lon), region };
}
