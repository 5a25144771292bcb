import { catalogApi } from '@asthma-diary/core/api/catalog';
import { bundledByCode } from '@asthma-diary/core/catalog/bundled';
import { type CatalogProduct, unknownProduct, withoutStrength } from '@asthma-diary/core/catalog/product';
import { MAX_CODES } from '@asthma-diary/core/medicines/medicine';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { isSameCode, type PackCode } from '@asthma-diary/core/scanning/packCode';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { Request } from '../api/request';
import type { Store } from '../store/store';

type StoredMedicine = DiaryRecord<'medicine'>;

export type PackMatch = { listed: StoredMedicine } | { product: CatalogProduct };

const hasCode = ({ codes = [] }: StoredMedicine, code: PackCode) =>
  codes.some((each) => isSameCode(each, code));

const spellingOf = ({ name, strength = '' }: { name: string; strength?: string }) =>
  (name + strength).toLowerCase().replace(/[\s.,]/g, '');

async function fromCatalog(
  code: PackCode,
  request: Request,
  wording: Wording,
): Promise<CatalogProduct | undefined> {
  if ('gtin' in code) return undefined;
  const bundled = bundledByCode(code, wording);
  if (bundled) return bundled;
  const [official] = (await request(catalogApi.byCode, code).catch(() => undefined))?.products ?? [];
  return official && withoutStrength(official);
}

/** What the person entered for this code comes before any catalog. An unknown code gives a blank product. */
export async function lookUpPack(
  { store, personId }: { store: Store; personId: string },
  code: PackCode,
  request: Request,
  wording: Wording,
): Promise<PackMatch> {
  const medicines = await store.list('medicine');
  const own = medicines.filter((medicine) => medicine.personId === personId);
  const anothers = medicines.find((medicine) => hasCode(medicine, code));
  const byCode = own.find((medicine) => hasCode(medicine, code));
  if (byCode) return { listed: byCode };

  const known = anothers
    ? {
        ...unknownProduct,
        name: anothers.name,
        strength: anothers.strength ?? '',
        substance: anothers.substance ?? '',
        form: anothers.form,
      }
    : await fromCatalog(code, request, wording);
  const byName = known?.strength && own.find((medicine) => spellingOf(medicine) === spellingOf(known));
  return byName ? { listed: byName } : { product: { ...(known ?? unknownProduct), code } };
}

/** The oldest code makes room. */
export const rememberCode = (store: Store, medicineId: string, code: PackCode): Promise<void> =>
  store.transact(async (transaction) => {
    const medicine = await transaction.get('medicine', medicineId);
    if (medicine && !hasCode(medicine, code))
      await transaction.save([{ ...medicine, codes: [...(medicine.codes ?? []), code].slice(-MAX_CODES) }]);
  });
