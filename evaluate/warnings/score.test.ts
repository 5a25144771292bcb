import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { appRule, plainRule } from './rules';
import { attacksIn, score } from './score';
import { readStudy } from './study';

const week = (day: number, fields = {}) => ({
  day,
  doctor: [],
  emergency: [],
  moreSteroids: false,
  ...fields,
});

test('a steroid week starts at its first visit, and markers up to 7 days apart are one attack', () => {
  const weeks = [
    week(14, { moreSteroids: true, doctor: [10] }),
    week(21, { emergency: [21] }),
    week(35, { moreSteroids: true }),
  ];
  expect(attacksIn(weeks)).toEqual([
    { first: 10, last: 21 },
    { first: 32, last: 35 },
  ]);
});

test('a made-up diary is read and scored: one attack with a lead-up, and one lone low reading', () => {
  const folder = mkdtempSync(join(tmpdir(), 'study-'));
  const write = (name: string, header: string, rows: string[]) =>
    writeFileSync(
      join(folder, `made_up_${name}.csv`),
      [`user_key,${header}`, ...rows.map((row) => `"1",${row}`)].join('\n'),
    );
  write('patient_info', 'pef_best', ['NA']);
  write(
    'peakflow',
    'date,hour,pef_max',
    range(60).map((day) => `${day},7,${day === 20 ? 380 : 500}`),
  );
  write(
    'dailyquestionnaire',
    'date,daily_night_symp,daily_day_symp,daily_limit_activity,daily_relief_inhaler',
    range(60).map((day) =>
      day >= 47 && day <= 50 ? `${day},TRUE,TRUE,NA,"5"` : `${day},FALSE,FALSE,FALSE,"0"`,
    ),
  );
  write(
    'weeklyquestionnaire',
    'date,weekly_doc,weekly_er,weekly_hospital,weekly_oral',
    range(7, 60, 7).map((day) => `${day},"0","${day === 56 ? -6 : 0}","0","1"`),
  );

  const participants = readStudy(folder);
  expect(score(participants, plainRule)).toMatchObject({
    attacks: 1,
    caught: 0,
    quietDays: 43,
    falseAlarms: 1,
  });
  expect(score(participants, appRule)).toMatchObject({ attacks: 1, caught: 1, falseAlarms: 0 });
});
