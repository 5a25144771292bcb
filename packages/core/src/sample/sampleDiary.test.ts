import { expect, test } from 'vitest';
import { rateReading, zones } from '../readings/zones';
import { bodyOf } from '../records/envelope';
import { dateOf } from '../time/moment';
import { sampleDiary } from './sampleDiary';

const options = { now: Date.parse('2027-01-06T12:00+01:00'), days: 365, language: 'en' } as const;
const records = sampleDiary(options);

test('every record of the sample is valid, has its own id, and lies in the past', () => {
  for (const record of records) bodyOf(record);
  expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  expect(records.filter((record) => 'at' in record && record.at > options.now)).toEqual([]);
});

test('the same options give the same diary', () => expect(sampleDiary(options)).toEqual(records));

test('the year is mostly green, with bad spells and with gaps', () => {
  const history = { bests: records.filter((record) => record.kind === 'personalBest'), limits: [] };
  const flows = records.filter((record) => record.kind === 'reading').filter(({ type }) => type === 'pef');
  const [green, yellow, red] = zones.map(
    (zone) => flows.filter((flow) => rateReading(flow, history)?.zone === zone).length,
  );
  expect(green).toBeGreaterThan(flows.length * 0.75);
  expect(yellow).toBeGreaterThan(20);
  expect(red).toBeGreaterThan(0);
  expect(new Set(flows.map(dateOf)).size).toBeLessThan(350);
});
