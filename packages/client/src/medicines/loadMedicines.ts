import { accountOf, type MedicineAccount, wasInUse } from '@asthma-diary/core/medicines/adherence';
import type { MedicineHistory } from '@asthma-diary/core/medicines/occurrences';
import { type MedicineStatus, regimenIn, statusOf, statusRange } from '@asthma-diary/core/medicines/status';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { RECENT_USE_DAYS } from '@asthma-diary/core/stock/outlook';
import { type DateRange, daysBetween, type LocalDate, lastDays } from '@asthma-diary/core/time/dates';
import { dateOf, todayAt } from '@asthma-diary/core/time/moment';
import { together } from '../store/batch';
import { type Reader, readerOn } from '../store/reader';
import type { Store } from '../store/store';
import { loadPacks } from './stock';

type StoredMedicine = DiaryRecord<'medicine'>;
type StoredSchedule = DiaryRecord<'schedule'>;

export const loadSchedules = (reader: Reader, medicineId: string) =>
  reader.list('schedule', { parentId: medicineId });

/** What `occurrences` needs for that range. */
export async function loadHistory(
  reader: Reader,
  medicineId: string,
  due: DateRange,
  known?: StoredSchedule[],
): Promise<MedicineHistory> {
  const schedules = known ?? (await loadSchedules(reader, medicineId));
  if (schedules.every(({ slots }) => slots.length === 0)) return { medicineId, schedules, doses: [] };
  const [doses, [lastTaken]] = await Promise.all([
    reader.list('dose', { parentId: medicineId, due }),
    reader.list('dose', { parentId: medicineId, where: { status: 'taken' }, newest: 1 }),
  ]);
  return { medicineId, schedules, doses, lastTaken };
}

const asNeededDoses = async (reader: Reader, parentId: string, range: DateRange) =>
  (await reader.list('dose', { parentId, range })).filter(
    ({ purpose, status }) => purpose !== 'scheduled' && status === 'taken',
  );

/** Over the last four weeks, or since it was added, but never over less than one week. */
async function recentUseOf(
  reader: Reader,
  medicineId: string,
  [first]: StoredSchedule[],
  today: LocalDate,
): Promise<number> {
  const days = Math.min(RECENT_USE_DAYS, Math.max(7, first ? daysBetween(dateOf(first), today) + 1 : 0));
  return (
    (await asNeededDoses(reader, medicineId, lastDays(days, today))).reduce(
      (units, { amount }) => units + amount,
      0,
    ) / days
  );
}

async function readStatus(store: Store, reader: Reader, medicine: StoredMedicine): Promise<MedicineStatus> {
  const now = store.now();
  const today = todayAt(now);
  async function readDoses() {
    const schedules = await loadSchedules(reader, medicine.id);
    const regimen = regimenIn(schedules);
    return together({
      schedules,
      history: loadHistory(reader, medicine.id, statusRange(regimen, today), schedules),
      recentUse: regimen.asNeeded ? recentUseOf(reader, medicine.id, schedules, today) : 0,
    });
  }
  const [{ history, ...use }, packs] = await Promise.all([
    readDoses(),
    loadPacks(store, reader, medicine.id),
  ]);
  return statusOf({ ...history, ...use, medicine, packs }, now);
}

export const loadStatus = (store: Store, medicine: StoredMedicine): Promise<MedicineStatus> =>
  store.snapshot((sql) => readStatus(store, readerOn(sql), medicine));

/** By name. Without a person, everyone's. */
export const loadMedicines = (store: Store, personId?: string): Promise<MedicineStatus[]> =>
  store.snapshot(async (sql) => {
    const reader = readerOn(sql);
    const medicines = (await reader.list('medicine', { personId })).sort((a, b) =>
      a.name.localeCompare(b.name),
    );
    return Promise.all(medicines.map((medicine) => readStatus(store, reader, medicine)));
  });

export async function loadAccounts(
  store: Store,
  medicines: StoredMedicine[],
  range: DateRange,
): Promise<MedicineAccount[]> {
  const accounts = medicines.map(async (medicine) => {
    const history = await loadHistory(store, medicine.id, range);
    const doses = [...history.doses, ...(await asNeededDoses(store, medicine.id, range))];
    return accountOf(medicine, { ...history, doses }, range, store.now());
  });
  return (await Promise.all(accounts)).filter((account) => wasInUse(account, range));
}
