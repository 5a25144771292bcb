import { z } from 'zod';

// biome-ignore format: one list
export const countries = ['AT', 'BE', 'BG', 'CH', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'HR', 'HU', 'IE',
  'IT', 'LI', 'LT', 'LU', 'LV', 'MT', 'NL', 'NO', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK'] as const;
export type Country = (typeof countries)[number];

// biome-ignore format: one list
export const dwdRegions = ['11', '12', '20', '31', '32', '41', '42', '43', '50', '61', '62', '71', '72', '81', '82',
  '91', '92', '101', '102', '103', '111', '112', '113', '121', '122', '123', '124'] as const;

/** Where we have a calendar: the DWD's regions, two Swiss stations, and Austria by way of southern Bavaria. */
export const regions = [...dwdRegions, 'basel', 'zurich', 'austria'] as const;
export type Region = (typeof regions)[number];

export const isDwdRegion = (region?: Region): boolean => dwdRegions.some((id) => id === region);

/** About 11 km: enough for pollen, and too coarse for an address. */
export const toTenth = (degrees: number): number => Math.round(degrees * 10) / 10 || 0;

const degrees = (limit: number) =>
  z
    .number()
    .min(-limit)
    .max(limit)
    .refine((value) => value === toTenth(value), 'must be rounded to 0.1°');

/** All that a forecast needs to know of a place. */
export const spotSchema = z.object({
  lat: degrees(90),
  lon: degrees(180),
  region: z.enum(regions).optional(),
});

export const placeSchema = spotSchema.extend({
  country: z.enum(countries).optional(),
  /** Absent when the place came from the device's location. */
  postcode: z
    .string()
    .regex(/^[0-9A-Z]{3,6}$/)
    .optional(),
});

export type Spot = z.infer<typeof spotSchema>;
export type Place = z.infer<typeof placeSchema>;

export const spotOf = ({ lat, lon, region }: Spot): Spot => ({ lat, lon, region });

/** Spots with the same key have the same forecast. */
export const spotKey = ({ lat, lon, region }: Spot): string =>
  isDwdRegion(region) ? `${region}` : `${lat},${lon},${region ?? ''}`;

/** Flat-earth, which is close enough within a few hundred kilometres. */
export function kilometresBetween(a: Pick<Spot, 'lat' | 'lon'>, b: Pick<Spot, 'lat' | 'lon'>): number {
  const east = (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180);
  return 111.2 * Math.hypot(a.lat - b.lat, east);
}
