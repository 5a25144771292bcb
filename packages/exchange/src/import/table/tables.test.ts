import { bodyOf } from '@asthma-diary/core/records/envelope';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { limits } from '../../problems';
import { causeOf, context, linesOf, read, sample, skipsOf, sourceOf } from '../../testing/files';
import { openImport } from '../openImport';

const DAY = '2026-04-02';

test.each([
  [
    'units in the headings',
    'Date,PEF (L/s),FEV1 [ml],Weight lbs\n2026-04-02,7,"3,050",160.2',
    ['pef 420', 'fev1 3.05', 'weight 72.7'],
  ],
  ['units by magnitude', 'Date,PEF,FEV1,SpO2\n2026-04-02,7.5,3050,0.96', ['pef 450', 'fev1 3.05', 'spo2 96']],
  [
    'units in the cells',
    'Datum;Peakflow;Gewicht;SpO₂\n2.4.26;420 l/min;11 st 6 lb;96 %',
    ['pef 420', 'weight 72.6', 'spo2 96'],
  ],
  ['a row of units', 'Date,PEF,Weight\n,L/s,lb\n2026-04-02,7,100', ['pef 420', 'weight 45.4']],
  [
    'two rows of headings',
    'Datum;Morgens;;Abends;\n;vor;nach;vor;nach\n2.4.2026;400;450;;460',
    ['pef 400 morning before', 'pef 450 morning after', 'pef 460 evening after'],
  ],
  [
    'blows beside their best',
    'Date,Blow 1,Blow 2,Best reading\n2026-04-02,400,410,410',
    ['pef 410 400 | 410'],
  ],
  ['blows in one cell', 'Date,AM,PM\n2026-04-02,400/420/410,n/a', ['pef 420 morning 400 | 420 | 410']],
  [
    'figures that were not measured',
    'Date,Peak flow,Personal best,PEF %,FEV1/FVC,Preventer puffs,Steps\n2026-04-02,400,500,80,0.8,2,300',
    ['pef 400'],
  ],
  [
    'the time of day and the reliever in words',
    'Tag;Tageszeit;Spray;Wert\n2.4.2026;abends;nachher;400',
    ['pef 400 evening after'],
  ],
  [
    'a date written once',
    'Date,Time,PEF\n2026-04-02,morning,400\n,evening,410',
    ['pef 400 morning', 'pef 410 evening'],
  ],
  [
    'numbers as programs write them',
    'day,month,year,PEF,FEV1\n2.0,4.0,2026.0,4.2E+02,３.０５',
    ['pef 420', 'fev1 3.05'],
  ],
  ['a column without a heading', 'Date,PEF,\n2026-04-02,400,checked', ['pef 400']],
  ['a note with commas and no quotes', 'Date,PEF,Note\n2026-04-02,400,tight, then better', ['pef 400']],
  [
    'three times a day',
    'Datum;Früh;Mittags;Abends\n2.4.26;400;410;420',
    ['pef 400 morning', 'pef 410', 'pef 420 evening'],
  ],
  [
    'types under any heading',
    'timestamp,measurement,qty,in\n2026-04-02,Peak Flow,410,L/min\n2026-04-02,Weight,160,lbs\n2026-04-02,FEV1,3100,ml',
    ['pef 410', 'weight 72.6', 'fev1 3.1'],
  ],
  ['a remark that names a measure', 'Datum;Morgens;Sonstiges\n2.4.26;200;Gewicht ok', ['pef 200 morning']],
  ['a medicine beside the value', 'Date,Value,Medication\n2026-04-02,400,Salbutamol', ['pef 400']],
  ['no headings', '2026-04-02,400,felt fine', ['pef 400']],
  ['headings that repeat', 'Date,PEF\n2026-04-02,400\n\nDate,PEF\n2026-04-02,410', ['pef 400', 'pef 410']],
  ['midnight for a plain date', 'Date,PEF\n2026-04-02 00:00:00,400', ['pef 400']],
  ["a spreadsheet's day number", 'Date,PEF\n46114,400', ['pef 400']],
  [
    'one value a row',
    'Datum;Art;Wert;Einheit\n2.4.2026;Peak Flow;7;l/s\n2.4.2026;Gewicht;160,2;lb',
    ['pef 420', 'weight 72.7'],
  ],
  ['symptoms', 'Datum;Husten;Atemnot\n2.4.2026;leicht;2', ['symptoms 2']],
  [
    'equal puffs on one day',
    'Date,Rescue inhaler\n2026-04-02,2\n2026-04-02,2\n2026-04-02,0',
    ['puffs 2', 'puffs 2'],
  ],
])('%s', async (_, file, lines) => {
  const preview = await read(file);
  expect([linesOf(preview), preview.skipped]).toEqual([lines.map((line) => `${DAY} ${line}`), []]);
});

test.each([
  ['7:05 pm', '19:05:00'],
  ['12:10 a.m.', '00:10:00'],
  ['7.30 Uhr', '07:30:00'],
  ['0730', '07:30:00'],
  ['7am', '07:00:00'],
  ['0.3125', '07:30:00'],
  ['05:30:00Z', '07:30:00'],
  ['22:30:00-04:00', '22:30:00'],
])('the time %s', async (time, clock) =>
  expect(linesOf(await read(`Date,Time,PEF\n${DAY},${time},400`))).toEqual([`${DAY}T${clock} pef 400`]),
);

test('a clock time belongs to the column of its part of the day', async () =>
  expect(linesOf(await read(`Date,Time,Morning,Evening\n${DAY},7:10,400,410`))).toEqual([
    `${DAY}T07:10:00 pef 400`,
    `${DAY} pef 410 evening`,
  ]));

test.each([
  `Date,Time,PEF,Time,PEF\n${DAY},7:10,400,13:00,410`,
  `Date,PEF,Time,PEF,Time\n${DAY},400,7:10,410,13:00`,
])('values that have a time each are not taken for blows', async (file) =>
  expect(linesOf(await read(file))).toEqual([`${DAY}T07:10:00 pef 400`, `${DAY}T13:00:00 pef 410`]),
);

test('a value in another unit than its column allows is not taken for that measure', async () => {
  const preview = await read(`Date,Value,Unit\n${DAY},410,L/min\n${DAY},160,lbs`);
  expect([linesOf(preview), skipsOf(preview)]).toEqual([[`${DAY} pef 410`], ['3 unknownUnit']]);
});

test('days may stand side by side, week below week', async () => {
  const preview = await read(
    'Tagebuch\nDatum;1.4.26;2.4.26\nPEF morgens;400;4100\nHübe;;2\n\nDatum;8.4.26\nPEF morgens;420',
  );
  expect(linesOf(preview)).toEqual([
    '2026-04-01 pef 400 morning',
    `${DAY} puffs 2`,
    '2026-04-08 pef 420 morning',
  ]);
  expect(skipsOf(preview)).toEqual(['2.4.26 outOfRange']);
});

test('each row that is not taken has its reason, and costs no other', async () => {
  const preview = await read(
    `Date,Time,PEF,Weight\n31.02.2026,,400\n,,400\n${DAY},25:00,400\n2031-01-01,,400\n${DAY},,4OO,70\n${DAY},,400,72,5\n${DAY},7:00,400\n${DAY},7:00,400\n${DAY},,-400`,
  );
  expect(skipsOf(preview)).toEqual([
    '2 badDate',
    '3 noDate',
    '4 badTime',
    '5 future',
    '6 notANumber',
    '7 extraCells',
    '9 duplicate',
    '10 notANumber',
  ]);
  expect(linesOf(preview)).toEqual([`${DAY}T07:00:00 pef 400`, `${DAY} weight 70`]);
});

describe('questions', () => {
  const asked = async (file: string, own = {}) =>
    (await read(file, {}, own)).questions.map(({ about }) => about);

  test('one date that can be read only one way settles the others', async () => {
    expect(linesOf(await read('Date,PEF\n04/02/2026,400\n04/13/2026,410'))[0]).toBe(`${DAY} pef 400`);
    expect(linesOf(await read('Date,PEF\n02/04/2026,400\n13/04/2026,410'))[0]).toBe(`${DAY} pef 400`);
  });

  test('dates that contradict each other, or may begin with the year, are asked about', async () => {
    expect(await asked('Date,PEF\n13/04/2026,400\n04/14/2026,410')).toEqual(['dateOrder']);
    expect(await asked('Date,PEF\n26-04-02,400')).toEqual(['dateOrder']);
  });

  test('a weight without a unit is asked about where it could be either', async () => {
    const heavy = `Date,Weight\n${DAY},160.2`;
    const typed = `Date,What,Value\n${DAY},Weight,160.2`;
    expect(await asked(typed)).toEqual(['weightUnit']);
    expect(linesOf(await read(typed, { weightUnit: 'lb' }))).toEqual([`${DAY} weight 72.7`]);
    expect(await asked(heavy)).toEqual(['weightUnit']);
    expect(await asked(`Date,Weight\n${DAY},72`, { weightUnit: 'lb' })).toEqual(['weightUnit']);
    expect(linesOf(await read(heavy, { weightUnit: 'lb' }))).toEqual([`${DAY} weight 72.7`]);
  });

  test("two people's rows are never mixed", async () => {
    const file = `Datum,Kind,PEF\n${DAY},Mia,200\n${DAY},Ben,300`;
    expect(await asked(file)).toEqual(['person']);
    expect(linesOf(await read(file, { person: 'Ben' }))).toEqual([`${DAY} pef 300`]);
  });

  test('a guess can be changed', async () => {
    const columns = { Meter: { role: 'pef', unit: 'L/s', part: 'evening' } } as const;
    expect(linesOf(await read(`Date,Meter\n${DAY},7`, { columns }))).toEqual([`${DAY} pef 420 evening`]);
  });
});

test('a workbook gives its dates, times and percentages, from every sheet', async () => {
  const headings = ['Datum', 'Uhrzeit', 'Peak-Flow', 'SpO2', 'Notiz'];
  const date = (day: number) => ({ value: new Date(Date.UTC(2026, 3, day)), format: 'dd/mm/yyyy' });
  const time = { value: 0.3125, format: 'hh:mm' };
  const file = await writeWorkbook([
    { sheet: 'Info', data: [['Mein Tagebuch']] },
    {
      sheet: 'Woche 1',
      data: [
        ['Woche 1'],
        [null],
        headings,
        [date(2), time, 400, { value: 0.96, format: '0%' }, 'ä & <b> 😀\nzwei'],
      ],
    },
    { sheet: 'Woche 2', data: [headings, [date(9), null, 410], [date(10), null, 4100]] },
  ]).toBuffer();
  const preview = await read(file);
  expect(linesOf(preview)).toEqual([
    `${DAY}T07:30:00 pef 400`,
    `${DAY}T07:30:00 spo2 96`,
    '2026-04-09 pef 410',
  ]);
  expect(preview.entries[0].note).toBe('ä & <b> 😀\nzwei');
  expect(preview.skipped.map(({ place }) => place)).toEqual([
    { label: 'Info' },
    { sheet: 'Woche 2', row: 3 },
  ]);
});

test("the weights are found in Withings' zip", async () =>
  expect(
    linesOf(await read(zipSync({ 'sleep.csv': strToU8('from,to'), 'weight.csv': sample('withings.csv') }))),
  ).toHaveLength(2));

test.each([
  ['empty', ' \n'],
  ['empty', 'Date,PEF\n'],
  ['unsupported', '%PDF-1.7'],
  ['openQuote', `Date,PEF,Note\n${DAY},400,"tight\n${DAY},410,fine`],
  ['otherSpreadsheet', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0])],
  ['otherZip', zipSync({ 'photo.jpg': new Uint8Array(9) })],
  ['damaged', zipSync({ 'weight.csv': sample('withings.csv') }).subarray(0, 90)],
  ['tooManyColumns', 'Date,'.repeat(limits.columns + 1)],
  ['tooManyRows', `Date,PEF\n${`${DAY},400\n`.repeat(limits.entries)}`],
])('refusal %#: %s', async (cause, file) => expect(await causeOf(read(file))).toBe(cause));

test('a cell of a million characters holds nothing up, and a long note is cut with a word', async () => {
  const long = (text: string) => `${text.repeat(1e6)}x`;
  const preview = await read(
    `Date,Time,PEF,Note\n${DAY},7${long(' ')},400\n${DAY},,${long('1')}\n${DAY},,400,${long('1')}`,
  );
  expect([skipsOf(preview), preview.entries[0].note.length]).toEqual([
    ['2 badTime', '3 notANumber', '4 noteCut'],
    2000,
  ]);
});

test('a table past the limit is refused by its size', async () => {
  const source = { ...sourceOf(strToU8('Date,PEF')), size: limits.tableBytes + 1 };
  expect(await causeOf(openImport(source, context))).toBe('tooLarge');
});

test('whatever stands in the cells, only valid entries come out', () => {
  const cell = fc.oneof(
    fc.constantFrom(DAY, '7:00', '400', '2', '0.5', '3,05', '96%', '1e9', '.', 'after', '31.12.99'),
    fc.string(),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 8 }), { minLength: 1 }), async (rows) => {
      const body = rows.map((row) => [DAY, ...row].map((each) => each.replace(/[";]/g, '')).join(';'));
      const file = ['Date;Time;PEF;FEV1;SpO2;Weight (lb);Puffs;Cough;Note', ...body].join('\n');
      for (const entry of (await read(file, { dateOrder: 'dmy' })).entries)
        expect(bodyOf(entry)).toBeDefined();
    }),
  );
});
