/** The index runs from 0 (none) to 5 (high). A species without a value is absent, never 0. */
import { max } from 'd3-array';
import { z } from 'zod';

export const speciesOf = {
  tree: ['hazel', 'alder', 'ash', 'birch', 'beech', 'oak', 'olive'],
  grass: ['grasses', 'rye'],
  weed: ['mugwort', 'ragweed'],
} as const;

export const groups = ['tree', 'grass', 'weed'] as const;
export const allSpecies = groups.flatMap((group) => speciesOf[group]);
export const allergens = groups.flatMap((group) => [group, ...speciesOf[group]]);

export type Group = (typeof groups)[number];
export type Species = (typeof allSpecies)[number];
export type Allergen = Group | Species;

export const levelSchema = z.literal([0, 1, 2, 3, 4, 5]);
export type Level = z.infer<typeof levelSchema>;
export const HIGHEST_LEVEL = 5;
export const ALERT_LEVEL = 4;

export type BySpecies<Value> = Partial<Record<Species, Value>>;
export type Levels = BySpecies<Level>;

export const isGroup = (allergen: Allergen): allergen is Group => allergen in speciesOf;

export const nearestLevel = (value: number): Level =>
  Math.min(HIGHEST_LEVEL, Math.max(0, Math.round(value))) as Level;

/** Leaves out the species for which there is no value. */
export const bySpecies = <Value>(find: (species: Species) => Value | undefined): BySpecies<Value> =>
  Object.fromEntries(
    allSpecies.map((species) => [species, find(species)]).filter(([, value]) => value !== undefined),
  );

export const roundLevels = (means: BySpecies<number>): Levels =>
  bySpecies((species) => (means[species] === undefined ? undefined : nearestLevel(means[species])));

/** A group shows its highest species. */
export const levelOf = <Value extends number>(levels: BySpecies<Value>, allergen: Allergen) =>
  isGroup(allergen)
    ? max(speciesOf[allergen], (species): Value | undefined => levels[species])
    : levels[allergen];

/** The seven steps of the Deutscher Wetterdienst, in order. */
export const DWD_STEPS = ['0', '0-1', '1', '1-2', '2', '2-3', '3'];
export const levelOfDwdStep = (step: number): Level | undefined => ([0, 1, 1, 2, 3, 4, 5] as const)[step];

export const DWD_NAMES: BySpecies<string> = {
  hazel: 'Hasel',
  alder: 'Erle',
  ash: 'Esche',
  birch: 'Birke',
  grasses: 'Graeser',
  rye: 'Roggen',
  mugwort: 'Beifuss',
  ragweed: 'Ambrosia',
};

/** Daily means in grains/m³ from which a count is moderate and high: MeteoSwiss's classes, and REA's for olive. */
const CLASSES: BySpecies<{ moderate: number; high: number }> = {
  hazel: { moderate: 11, high: 70 },
  alder: { moderate: 11, high: 70 },
  ash: { moderate: 11, high: 100 },
  birch: { moderate: 11, high: 70 },
  beech: { moderate: 50, high: 130 },
  oak: { moderate: 50, high: 130 },
  olive: { moderate: 50, high: 201 },
  grasses: { moderate: 20, high: 50 },
  mugwort: { moderate: 6, high: 15 },
  ragweed: { moderate: 6, high: 11 },
};

export function levelOfCount(species: Species, grains: number): Level | undefined {
  const from = CLASSES[species];
  if (!from) return undefined;
  if (grains < 1) return 0;
  return grains < from.moderate ? 1 : grains < from.high ? 3 : 5;
}
