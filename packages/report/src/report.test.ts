import { reportTopics } from '@asthma-diary/core/report/content';
import { HOUR } from '@asthma-diary/core/time/dates';
import { createWording } from '@asthma-diary/core/wording/wording';
import { expect, test } from 'vitest';
import { makePlanPage } from './planPage';
import { makeReport } from './report';
import { loadFont, readPdf } from './testing/pdf';

const start = Date.UTC(2026, 0, 1, 7);
const reading = (index: number, fields = {}) => ({
  kind: 'reading',
  id: `${index}`,
  type: 'pef',
  value: 400,
  source: 'manual',
  at: start + index * 12 * HOUR,
  offset: 0,
  ...fields,
});

async function report(entries, { region = 'GB', fontsUsed = [], ...content } = {}) {
  const bytes = await makeReport(
    {
      person: { name: 'Kim' },
      range: { from: '2026-01-01', to: '2026-12-31' },
      topics: [...reportTopics],
      context: { zones: { bests: [{ value: 500, at: 0, offset: 0 }], limits: [] }, medicines: [] },
      entries,
      entriesBefore: [],
      medicines: [],
      attacks: [],
      madeOn: '2027-01-06',
      ...content,
    },
    {
      wording: createWording({ language: 'en', region, weightUnit: 'kg' }),
      loadFont: (name) => (fontsUsed.push(name) ? loadFont(name) : undefined),
    },
  );
  return readPdf(bytes);
}

test('pollen is laid under peak flow, for the groups that have data', async () => {
  const { text } = await report([reading(0)], { pollen: [{ at: start, offset: 0, source: 'dwd', tree: 4 }] });
  expect(text).toMatch(/Peak flow \(L\/min\) and pollen.*Tree pollen.*Deutscher Wetterdienst/s);
  expect(text).not.toContain('Weed pollen');
});

test('scenario 15: of 730 readings each appears once, with no split row and no empty last page', async () => {
  const entries = Array.from({ length: 730 }, (_, index) =>
    reading(index, { note: `begin${index}x ${'word '.repeat(index % 23)}end${index}x` }),
  );
  const { pages, text } = await report(entries);
  expect(text.match(/begin\d+x/g)).toEqual(entries.map(({ id }) => `begin${id}x`));
  for (const [index, page] of pages.entries()) {
    expect(page.match(/(?<=end)\d+x/g)).toEqual(page.match(/(?<=begin)\d+x/g));
    expect(page).toContain(
      `Kim 1 Jan 2026 – 31 Dec 2026 Recorded by the patient; no diagnosis · Made on 6 Jan 2027 Page ${index + 1} of ${pages.length}`,
    );
  }
  expect(pages.at(-1)).toContain('end729x');
}, 60_000);

test('scenario 16: names and notes print as typed', async () => {
  const note = '200 µg, SpO₂ ниже нормы 😷 <50 & tired';
  const { text } = await report([reading(0, { note })], { person: { name: 'Jiří Şahin' } });
  expect(text).toContain('Asthma diary – Jiří Şahin');
  expect(text.replaceAll(' ', '')).toContain(note.replaceAll(' ', ''));
  expect(text).not.toContain('□');
});

test('the large fonts are loaded only when needed, and a missing script is not dropped silently', async () => {
  const fontsUsed = [];
  await report([reading(0, { note: 'Müde, ночью' })], { fontsUsed });
  expect(fontsUsed).toEqual(['regular', 'bold']);
  const { text } = await report([reading(0, { note: 'سعال 咳嗽' })], { fontsUsed });
  expect(fontsUsed).toContain('arabic');
  expect(text).toMatch(/□□.*has no font for/);
});

test('a note longer than a page, or a word wider than its column, is printed whole', async () => {
  const lines = Array.from({ length: 150 }, (_, index) => `line${index}x`);
  const { text } = await report([reading(0, { note: `${lines.join('\n')}\n${'W'.repeat(300)}` })]);
  expect(text.match(/line\d+x/g)).toEqual(lines);
  expect(text.match(/W{2,}/g)?.join('')).toHaveLength(300);
});

test('the action plan is one page, however much it says', async () => {
  const options = { wording: createWording({ language: 'en', region: 'US', weightUnit: 'kg' }), loadFont };
  const contacts = [1, 2, 3].map((number) => ({ name: `Dr ${number} `.repeat(20), phone: '116 117' }));
  for (const steps of ['Two puffs 😷', 'step\n'.repeat(239), 'W'.repeat(1200)]) {
    const plan = { at: 0, offset: 0, green: steps, yellow: steps, red: `${steps}END`, contacts };
    const { pages } = await readPdf(
      await makePlanPage({ person: { name: 'Kim' }, plan, emergencyNumber: '911' }, options),
    );
    expect(pages).toEqual([
      expect.stringMatching(/Red zone: emergency.*END Ambulance: 911.*Dr 3 ?: 116 117/),
    ]);
  }
});

test('thin data gives counts and no statistics, and a topic left out is not mentioned', async () => {
  const { pages, text, width } = await report([reading(0, { value: 249 })], {
    topics: ['pef'],
    region: 'US',
  });
  expect(pages).toHaveLength(1);
  expect(text).toContain('Days with entries 1 of 365');
  expect(text).toContain('Median peak flow too few 1 reading');
  expect(text).toContain('249 L/min Typed in Red zone · 49 %');
  expect(text).not.toMatch(/symptoms|reliever/i);
  expect(width).toBe(612);
});

test('the first page’s figures match a calculation by hand', async () => {
  const values = [400, 440, 300, 440, 400, 440, 400, 440, 400, 440, 420];
  const afterReliever = reading(10.1, { value: 500, reliever: 'after' });
  const symptoms = (index: number, cough: number) => ({
    kind: 'symptoms',
    at: reading(index).at,
    offset: 0,
    cough,
  });
  const { pages } = await report([
    ...values.map((value, index) => reading(index, { value })),
    afterReliever,
    symptoms(20, 2),
    symptoms(22, 0),
  ]);
  // Four days of 40/420 and one of 140/370 average 15.2 %.
  expect(pages[0]).toContain('Daily variability 15 % 5 days');
  expect(pages[0]).toContain('Lowest morning peak flow 300 L/min 60 % · 2 Jan 2026');
  expect(pages[0]).toContain('Median peak flow 430 L/min 12 readings Green / yellow / red 11 / 1 / 0');
  expect(pages[0]).toContain(
    'Days with symptoms 1 of 2 Period before: not recorded Nights woken not recorded',
  );
});

test('a curve is printed with its values and its source, and a selection says so', async () => {
  const readings = [
    reading(0, { source: 'simulated' }),
    reading(0, { type: 'fev1', value: 3.1, source: 'simulated' }),
  ];
  const printed = [{ curve: { interval: 0.1, samples: [0, 660, 400, 200, 0] }, readings }];
  const { text } = await report(readings, { curves: { printed, total: 40 } });
  expect(text).toMatch(
    /Flow-volume curves 1 of 40 curves.*1 Jan 2026, 07:00 400 L\/min · FEV1 3.10 L Simulated device.*Flow \(L\/s\)/,
  );
});
