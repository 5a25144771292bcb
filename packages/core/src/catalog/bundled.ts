/** The table that ships with the app. It is model-compiled: the user confirms strength and pack size. */
import type { Wording } from '../wording/wording';
import type { CatalogProduct } from './product';
import type { ProductCode } from './productCode';
import { addOns } from './table/addOns';
import { allergy } from './table/allergy';
import { combinedInhalers } from './table/combinedInhalers';
import { relievers } from './table/relievers';
import { steroidInhalers } from './table/steroidInhalers';
import { steroidTablets } from './table/steroidTablets';

const families = [relievers, steroidInhalers, combinedInhalers, addOns, steroidTablets, allergy].flat();

export const bundledRows = families.flatMap(({ products, ...family }) =>
  products.map(([name, strength, packSizes, codes]) => ({
    ...family,
    name,
    strength,
    packSizes,
    codes: codes?.split(/\s+/) ?? [],
  })),
);

export type BundledRow = (typeof bundledRows)[number];

export const productOf = (
  { name, strength, substances, form, role, packSizes }: BundledRow,
  { t, format }: Wording,
): CatalogProduct => ({
  name,
  strength: strength.replace(/\d+\.\d+/g, (decimal) => format.number(Number(decimal))),
  substance: substances.map((substance) => t(`catalog.substance.${substance}`)).join(' + '),
  form,
  role,
  packSizes,
});

export function bundledByCode({ country, code }: ProductCode, wording: Wording): CatalogProduct | undefined {
  const row = bundledRows.find(({ codes }) => codes.includes(country + code));
  return row && productOf(row, wording);
}
