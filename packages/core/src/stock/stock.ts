/** Stock is never stored. It follows from packs, corrections and doses in time order, and never goes below 0. */
import { sum } from 'd3-array';
import { z } from 'zod';
import { STOCK_UNITS } from '../medicines/medicine';
import { entryFields, idSchema } from '../records/fields';
import type { DiaryRecord } from '../records/registry';
import type { LocalDate } from '../time/dates';
import { localDateSchema } from '../time/moment';

export const stockChangeSchema = z.object({
  ...entryFields,
  medicineId: idSchema,
  /**
   * `pack`: one more pack of `units`. `counter`: the pack in use has `units` left. `total`: there are `units`
   * in all. `nextPack`: the pack in use is put away, whatever was left in it.
   */
  change: z.enum(['pack', 'counter', 'total', 'nextPack']),
  units: z.number().min(STOCK_UNITS.min).max(STOCK_UNITS.max),
  expiry: localDateSchema.optional(),
});

export type StockChange = z.infer<typeof stockChangeSchema>;

export interface Pack {
  left: number;
  expiry?: LocalDate;
}

export type StockEvent = DiaryRecord<'stockChange' | 'dose'>;

export const totalOf = (packs: Pack[]): number => sum(packs, ({ left }) => left);

/** A pack that is used up stays in use until a dose has to come from the next. */
function take([inUse, ...spares]: Pack[], amount: number): Pack[] {
  if (!inUse) return [];
  if (amount > inUse.left && spares.length > 0) return take(spares, amount - inUse.left);
  return [{ ...inUse, left: Math.max(0, inUse.left - amount) }, ...spares];
}

function apply(packs: Pack[] | undefined, event: StockEvent): Pack[] | undefined {
  if (event.kind === 'dose') return packs && event.status === 'taken' ? take(packs, event.amount) : packs;
  const held = packs ?? [];
  const [inUse, ...spares] = held;
  const { change, units, expiry } = event;
  switch (change) {
    case 'pack':
      return [...held.filter(({ left }) => left > 0), { left: units, expiry }];
    case 'counter':
      return [{ ...inUse, left: units }, ...spares];
    case 'total':
      return units < totalOf(held)
        ? take(held, totalOf(held) - units)
        : [{ ...inUse, left: units - totalOf(spares) }, ...spares];
    case 'nextPack':
      return spares;
  }
}

/** At the same instant a pack comes before a dose, and a count after it. */
const rankOf = (event: StockEvent): number => (event.kind === 'dose' ? 1 : event.change === 'pack' ? 0 : 2);

/** The first pack is the one in use. Undefined while no stock has been recorded. `events` may be in any order. */
export const packsAfter = (events: StockEvent[], before?: Pack[]): Pack[] | undefined =>
  [...events]
    .sort((a, b) => a.at - b.at || rankOf(a) - rankOf(b) || (a.id < b.id ? -1 : 1))
    .reduce(apply, before);
