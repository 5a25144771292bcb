import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { analyseBlow } from '@asthma-diary/core/spirometry/analyse';
import { afterAll, expect, test } from 'vitest';
import { readTrace } from './traceFile';

const clean = readFileSync('packages/core/src/spirometry/testing/blows/clean_01.csv', 'utf8');
const folder = mkdtempSync(join(tmpdir(), 'blows-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(text: string) {
  writeFileSync(join(folder, 'blow.csv'), text);
  return readTrace(join(folder, 'blow.csv'));
}

test('a file as a German spreadsheet saves it gives the same trace', () => {
  const saved = `\ufeffBlow 1\n\n${clean.replaceAll(',', ';').replaceAll('.', ',')};\n`.replaceAll(
    '\n',
    '\r\n',
  );
  expect(read(saved)).toEqual(read(clean));
});

test('uneven samples are measured by their times', () => {
  const uneven = clean.split('\n').filter((_, index) => index < 80 || index % 3 === 0);
  expect(analyseBlow(read(uneven.join('\n')))).toMatchObject({
    pef: expect.closeTo(446.7, 0),
    fev1: expect.closeTo(3.373, 2),
  });
});

test.each([
  ['time,flow\n0,1', /no header/],
  ['t_s,flow_l_s\n0,1', /fewer than two/],
  ['t_s,flow_l_s\n0,1\n0.01,', /line 3: flow_l_s is ""/],
  ['t_s,flow_l_s\n0,1\n0,2', /line 3: t_s must be later/],
  ['t_s,flow_l_s\n0,00,1,5', /line 2 has more cells/],
])('%j is refused', (text, message) => expect(() => read(text)).toThrow(message));
