import type { CatalogProduct } from '@asthma-diary/core/catalog/product';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { router } from 'expo-router';

export type NewProduct = CatalogProduct & { expiry?: LocalDate };

/** It waits here for the form, so that its name stays out of the address bar. */
let chosen: NewProduct | undefined;

export const chosenProduct = () => chosen;

export function addMedicine(product?: NewProduct, go = router.navigate): void {
  chosen = product;
  go('/medicine/edit');
}
