import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withValue } from '@asthma-diary/core/readings/deviceValues';
import { curveOf } from '@asthma-diary/core/spirometry/curve';
import { modelBlow } from '@asthma-diary/core/spirometry/modelBlow';
import { DAY, MINUTE } from '@asthma-diary/core/time/dates';
import { momentAt } from '@asthma-diary/core/time/moment';
import { expect, test } from 'vitest';
import { loadEntries } from '../diary/entries';
import { connectSqlite, openTestStore } from '../testing/sqlite';
import { loadCurve, loadReportCurves } from './curves';
import { loadSeenValues, saveBlows, saveValues } from './saveMeasurement';

const [personId, otherId] = [randomUUID(), randomUUID()];
const midnight = Date.parse('2027-01-06T00:00+01:00');
const origin = { source: 'device', deviceName: 'BF720' } as const;
const trace = modelBlow({ pef: 430, fvc: 3.5, seconds: 5 });

test('blows give a peak flow and an FEV1 with one curve, which goes when its reading does', async () => {
  const store = await openTestStore();
  const blows = [
    { pef: 430, fev1: 3, trace },
    { pef: 500, fault: 'cough' as const },
  ];
  const [pef, fev1] = await saveBlows(store, blows, { ...origin, ...momentAt(midnight), personId });
  expect(await store.list('reading')).toMatchObject([
    { type: 'pef', value: 430, ...origin },
    { type: 'fev1', value: 3 },
  ]);
  for (const reading of [pef, fev1]) expect(await loadCurve(store, reading)).toMatchObject(curveOf(trace));
  expect((await loadReportCurves(store, [fev1])).total).toBe(0);
  await store.remove([pef.id]);
  expect(await store.list('curve')).toEqual([]);
});

test("a weight within 2 minutes updates that person's reading, also across midnight, and keeps its note", async () => {
  const store = await openTestStore();
  const weigh = (kg: number, minutes: number, whose?: string) => {
    const [value] = withValue([], { type: 'weight', value: kg, clock: 0 }, midnight + minutes * MINUTE);
    return saveValues(store, [{ ...value, personId: whose }], origin);
  };
  const typed = {
    kind: 'reading',
    id: randomUUID(),
    personId,
    type: 'weight',
    value: 70,
    source: 'manual',
    note: 'late',
  } as const;
  await store.save([{ ...typed, ...momentAt(midnight - MINUTE) }]);
  await weigh(70.4, 1, personId);
  await weigh(31, 1.5, otherId);
  await weigh(95, 2);
  await weigh(70.6, 3.01, personId);
  expect(await store.list('reading')).toMatchObject([
    { id: typed.id, value: 70.4, source: 'device', note: 'late' },
    { personId: otherId, value: 31 },
    { personId, value: 70.6 },
  ]);
  expect(await loadSeenValues(store)).toHaveLength(4);
});

test('scenario 17: five years with a curve each day are all there after a restart, and the PDF takes twelve', async ({
  onTestFinished,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'curves-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const open = () => openTestStore({}, connectSqlite(join(folder, 'diary.db')));
  const curve = curveOf(trace);
  const readings = Array.from({ length: 5 * 365 }, (_, day) => ({
    ...({ kind: 'reading', id: randomUUID(), personId, type: 'pef', ...origin } as const),
    ...momentAt(midnight - day * DAY),
    value: { 100: 200, 200: 600 }[day] ?? 400,
  }));
  const before = await open();
  await before.save([
    ...readings,
    ...readings.map(({ id }) => ({
      kind: 'curve' as const,
      id: randomUUID(),
      personId,
      readingId: id,
      ...curve,
    })),
  ]);
  await before.close();

  const store = await open();
  const entries = await loadEntries(store, personId, {});
  expect(entries).toHaveLength(readings.length);
  expect(JSON.stringify(entries)).not.toContain('samples');
  expect(await loadCurve(store, readings.at(-1))).toMatchObject(curve);
  const { printed, total } = await loadReportCurves(store, entries);
  expect(total).toBe(readings.length);
  expect(printed.map(({ readings }) => readings[0].value)).toEqual([600, 200, ...Array(10).fill(400)]);
  await store.close();
});
