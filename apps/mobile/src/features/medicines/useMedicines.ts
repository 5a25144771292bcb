import { loadMedicines, loadStatus } from '@asthma-diary/client/medicines/loadMedicines';
import { router } from 'expo-router';
import { useNow } from '@/ui/clock';
import { useDiaryQuery } from '../diary/useDiary';

/** Read again each minute, since doses become due and missed by the clock. */
export const useMedicines = () =>
  useDiaryQuery(['medicines', useNow()], ({ store, personId }) => loadMedicines(store, personId));

/** Null if this person has no such medicine. */
export const useMedicine = (id: string) =>
  useDiaryQuery(['medicine', id, useNow()], async ({ store, personId }) => {
    const medicine = await store.get('medicine', id);
    return medicine?.personId === personId ? loadStatus(store, medicine) : null;
  });

export const openMedicine = (id: string): void => router.navigate({ pathname: '/medicine', params: { id } });
