import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, lastDays, startOfDate } from '../time/dates';
import { createWording } from '../wording/wording';
import { drawChart } from './chart';
import { readingPanel } from './readingPanel';
import { symptomPanels } from './symptomPanels';
import { zoneSpans } from './zoneBands';

const wording = createWording({ language: 'en', weightUnit: 'kg' });
const today = '2027-01-06';
const daysAgo = (days: number) => ({ at: startOfDate(today) - days * DAY + 8 * HOUR, offset: 0 });
const zones = { bests: [{ value: 500, ...daysAgo(999) }], limits: [] };
const frame = (days: number) => ({ range: lastDays(days, today), width: 326, fontSize: 13, wording });

function chart(days: number, points: [number, number][]) {
  const readings = points
    .map(([ago, value]) => ({ type: 'pef', source: 'manual', value, ...daysAgo(ago) }) as const)
    .sort((a, b) => a.at - b.at);
  return drawChart(frame(days), [readingPanel({ type: 'pef', readings, zones }, 18)]);
}
const pieces = (scene, style) =>
  scene.shapes
    .find((shape) => Object.entries(style).every(([key, value]) => shape[key] === value))
    ?.d.match(/M/g).length ?? 0;

test('the line bridges two days and breaks at three', () => {
  expect(
    pieces(
      chart(30, [
        [9, 400],
        [7, 410],
        [4, 420],
        [3, 430],
      ]),
      { stroke: 'text' },
    ),
  ).toBe(2);
});

test('zone limits and the best are labelled', () => {
  const labels = chart(7, [[0, 420]]).shapes.flatMap((shape) => (shape.kind === 'label' ? shape.text : []));
  expect(labels).toEqual(expect.arrayContaining(['500', '400', '250', 'Green', 'Yellow', 'Red']));
});

test('the bands step where the best changed', () => {
  const spans = zoneSpans(
    {
      bests: [
        { value: 500, ...daysAgo(20) },
        { value: 600, ...daysAgo(10) },
      ],
      limits: [],
    },
    lastDays(30, today),
  );
  expect(spans.map(({ scale }) => scale.greenFrom)).toEqual([400, 400, 480]);
  expect(spans.at(-1)?.start).toBe(daysAgo(10).at);
});

test('in every range the lowest reading keeps its mark, and nothing is drawn outside the chart', () => {
  const points = fc.array(fc.tuple(fc.nat(364), fc.integer({ min: 30, max: 900 })), {
    minLength: 1,
    maxLength: 60,
  });
  fc.assert(
    fc.property(fc.constantFrom(7, 30, 90, 365), points, (days, generated) => {
      const inRange = generated.map(([ago, value]): [number, number] => [ago % days, value]);
      const scene = chart(days, inRange);
      const lowest = Math.min(...inRange.map(([, value]) => value));
      expect(scene.spots.some((spot) => new RegExp(`· ${lowest}[–\u00a0]`).test(spot.describe()))).toBe(true);
      expect(pieces(scene, { fill: 'redMark' }) > 0).toBe(lowest < 250);
      const corners = scene.shapes.flatMap((shape) =>
        shape.kind === 'path' ? [...shape.d.matchAll(/[ML]([^,]+),([-\d.]+|NaN)/g)] : [],
      );
      expect(
        corners.filter(
          ([, x, y]) =>
            !(Number(x) >= 0 && Number(x) <= scene.width && Number(y) >= 0 && Number(y) <= scene.height),
        ),
      ).toEqual([]);
    }),
  );
});

test('"none" is a dot, and an unanswered scale or a missing day is blank', () => {
  const entries = [
    { kind: 'symptoms', ...daysAgo(3), cough: 2 },
    { kind: 'symptoms', ...daysAgo(1), cough: 0 },
    { kind: 'symptoms', ...daysAgo(0), wheeze: 1 },
  ];
  const cough = drawChart(frame(7), symptomPanels(entries, 4).slice(0, 1));
  expect([pieces(cough, { fill: 'accent' }), pieces(cough, { fill: 'muted' })]).toEqual([1, 1]);
});
