/** Reads a `t_s,flow_l_s` file at any sample rate, also as a spreadsheet saves it. */
import { readFileSync } from 'node:fs';
import type { Trace } from '@asthma-diary/core/spirometry/trace';
import { median, pairs, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import Papa from 'papaparse';

const COLUMNS = ['t_s', 'flow_l_s'];
const MAX_SAMPLES = 2_000_000;

const plain = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');

function rowsOf(text: string): { line: number; time: number; flow: number }[] {
  const lines = text.split(/\r\n?|\n/);
  const start = lines.findIndex((line) => COLUMNS.every((name) => plain(line).includes(plain(name))));
  if (start < 0) throw new Error(`no header line names the columns ${COLUMNS.join(' and ')}`);
  const { delimiter } = Papa.parse(lines[start] ?? '').meta;
  const [header = [], ...rows] = Papa.parse<string[]>(lines.slice(start).join('\n'), { delimiter }).data;
  const places = COLUMNS.map((name) => header.findIndex((cell) => plain(cell) === plain(name)));

  return rows.flatMap((cells, index) => {
    if (cells.every((cell) => cell.trim() === '')) return [];
    const line = start + index + 2;
    if (cells.slice(header.length).some((cell) => cell.trim()))
      throw new Error(`line ${line} has more cells than the header`);
    const [time = 0, flow = 0] = places.map((place, column) => {
      const cell = cells[place]?.trim() ?? '';
      const number = Number(cell.replace(',', '.'));
      if (cell === '' || !Number.isFinite(number))
        throw new Error(`line ${line}: ${COLUMNS[column]} is "${cell}", not a number`);
      return number;
    });
    return [{ line, time, flow }];
  });
}

export function readTrace(path: string): Trace {
  const rows = rowsOf(readFileSync(path, 'utf8'));
  const steps = pairs(rows, (before, { line, time }) => {
    if (time <= before.time) throw new Error(`line ${line}: t_s must be later than in the line before`);
    return time - before.time;
  });
  const usual = median(steps);
  if (!usual) throw new Error('it holds fewer than two samples');
  const times = rows.map(({ time }) => time);
  const flows = rows.map(({ flow }) => flow);
  const [first = 0, last = 0] = [times[0], times.at(-1)];
  const interval = (last - first) / steps.length;
  // Rounded time stamps stray a little from an even rate. Samples that stray further are put on an even grid.
  if (times.every((time, index) => Math.abs(time - first - index * interval) < interval / 4))
    return { interval, flows };

  const fine = usual / 10;
  if ((last - first) / fine > MAX_SAMPLES) throw new Error('its times span far more than one blow');
  return {
    interval: fine,
    flows: range(first, last + fine / 2, fine).map(scaleLinear(times, flows).clamp(true)),
  };
}
