import type { Messages } from '../../wording/messages';
import type { CatalogProduct } from '../product';

export type Substance = keyof Messages['catalog']['substance'];

/**
 * `strength` is written with a decimal point, in the order of the family's substances. `packSizes` counts the
 * units in one inhaler or box. `codes` holds country and PZN of some packs, separated by white space.
 */
type Row = [name: string, strength: string, packSizes: number[], codes?: string];

/** Products that differ only in name, strength and pack. */
export interface Family extends Required<Pick<CatalogProduct, 'role' | 'form'>> {
  substances: Substance[];
  products: Row[];
}
