import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { linesOf, read, sample, skipsOf } from '../testing/files';

const expected = {
  'openscale.csv': ['2026-03-28T07:00:00 weight 72.5', '2026-04-16T06:45:00 weight 73.2'],
  'withings.csv': ['2026-03-28T07:00:05 weight 72.5', '2026-04-16T06:45:10 weight 73.1'],
  'three-blows.csv': [
    '2026-04-02T07:00:00 pef 400 before 380 | 400 | 390',
    '2026-04-02T07:00:00 pef 460 after 450 | 460 | 440',
    '2026-04-02T19:00:00 pef 440 before 430 | 420 | 440',
    '2026-04-02T19:00:00 pef 480 after 470 | 480 | 470',
    '2026-04-03T08:00:00 pef 370 before 360 | 350 | 370',
    '2026-04-03T08:00:00 pef 450 after 440 | 430 | 450',
  ],
  'meter-log.csv': [
    '2026-04-02T07:01:10 pef 430 410 | 430 | 420',
    '2026-04-02T19:20:00 pef 450',
    '2026-04-02T19:20:00 spo2 97',
  ],
  'german-excel.csv': [
    '2026-04-02 pef 410 morning',
    '2026-04-02 fev1 3.05',
    '2026-04-02 pef 450 evening',
    '2026-04-03 pef 370 morning',
    '2026-04-03 fev1 2.8',
    '2026-04-03 puffs 4',
    '2026-04-04 pef 440 evening',
  ],
};

test.each(Object.entries(expected))('%s gives its right result', async (name, lines) => {
  const preview = await read(sample(name));
  expect([linesOf(preview), preview.skipped, preview.questions]).toEqual([lines, [], []]);
});

test('notes keep their commas, semicolons and umlauts', async () => {
  const notesIn = async (name: string) =>
    (await read(sample(name))).entries.flatMap(({ note }) => note ?? []);
  expect(await notesIn('openscale.csv')).toEqual(['after trip, tired']);
  expect(await notesIn('german-excel.csv')).toEqual(['Birke; nachts wach', 'Erkältung']);
});

test('an ambiguous date is asked about, and each bad row is named', async () => {
  const file = sample('ambiguous-dates.csv');
  const meanings = [
    ['dmy', '2026-04-03'],
    ['mdy', '2026-03-04'],
  ];
  expect(await read(file)).toMatchObject({
    entries: [],
    questions: [{ text: '03/04/2026', place: { row: 2 }, meanings }],
  });
  const answered = await read(file, { dateOrder: 'dmy' });
  expect(linesOf(answered)).toEqual(['2026-04-03T07:05:00 pef 420']);
  expect(answered.entries[0].note).toBe('woke twice, "tight" chest\nbetter by noon');
  expect(skipsOf(answered)).toEqual(['3 outOfRange', '4 outOfRange', '5 noValue']);
});

test('for a child, the low value in it is a reading, ten minutes after midnight', async () => {
  const preview = await read(
    sample('ambiguous-dates.csv'),
    { dateOrder: 'mdy' },
    { person: { birthDate: '2020-01-01' } },
  );
  expect(linesOf(preview)).toEqual(['2026-03-04T07:05:00 pef 420', '2026-04-04T00:10:00 pef 45']);
});

const dateSpellings = [
  (y, m, d) => `${y}-${m}-${d}`,
  (y, m, d) => `${y}/${m}/${d}`,
  (y, m, d) => `${d}.${m}.${y}`,
  (y, m, d) => `${+d}.${+m}.${y.slice(2)}`,
  (y, m, d) => `${+d} ${['Mar', 'Apr'][m - 3]} ${y}`,
  (y, m, d) => `${['March', 'April'][m - 3]} ${+d}, ${y}`,
  (y, m, d) => `Do., ${+d}. ${['März', 'April'][m - 3]} ${y}`,
];

const saving = fc.record({
  name: fc.constantFrom(...Object.keys(expected)),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  decimalMark: fc.constantFrom('.', ','),
  titles: fc.subarray([['Peak flow diary'], ['Name:', 'Kim'], ['Exported', '20.04.2026'], ['']]),
  spellDate: fc.constantFrom(...dateSpellings),
  quotes: fc.boolean(),
  emptyRows: fc.boolean(),
  capitals: fc.boolean(),
  encoding: fc.constantFrom('utf8', 'utf16le', 'latin1'),
});

test('the samples give the same result however they were saved', () =>
  fc.assert(
    fc.asyncProperty(
      saving,
      async ({ name, titles, spellDate, decimalMark, emptyRows, capitals, encoding, ...format }) => {
        const [header, ...body] = Papa.parse(sample(name).toString('latin1').trim()).data;
        const respell = (cell: string) =>
          cell
            .replace(/^(\d\d)\.(\d\d)\.(\d{4})/, '$3-$2-$1')
            .replace(/^(\d{4})-(\d\d)-(\d\d)/, (_, y, m, d) => spellDate(y, m, d))
            .replace(/^(\d+)[.,](\d+)$/, `$1${decimalMark}$2`);
        const rows = body.flatMap((row) => [row.map(respell), ...(emptyRows ? [row.map(() => '')] : [])]);
        const headings = header.map((cell) => (capitals ? cell.toUpperCase() : cell));
        const text = Papa.unparse([...titles, headings, ...rows], format);
        const preview = await read(Buffer.from((encoding === 'latin1' ? '' : '\ufeff') + text, encoding));
        expect([linesOf(preview), preview.skipped]).toEqual([expected[name], []]);
      },
    ),
    { numRuns: 300 },
  ));
