import { expect, test } from 'vitest';
import { currentVersions } from '../records/heads';
import { dialledNumber } from './actionPlan';

const version = (id: string, at: number, replaces: string[]) => ({
  id,
  at,
  offset: 0,
  contacts: [],
  replaces,
});
const current = (...versions) => currentVersions(versions).map(({ id }) => id);

test('an edit replaces the version it saw, even from a device whose clock is behind', () => {
  expect(current(version('first', 9, []), version('edit', 1, ['first']))).toEqual(['edit']);
});

test('two carers’ edits both stand, until one version replaces both', () => {
  const versions = [version('first', 1, []), version('mum', 2, ['first']), version('dad', 3, ['first'])];
  expect(current(...versions)).toEqual(['mum', 'dad']);
  expect(current(...versions, version('agreed', 4, ['mum', 'dad']))).toEqual(['agreed']);
});

test.each([
  ['116 117', '116117'],
  ['+49 (0)30 / 123-456', '+4930123456'],
  ['(020) 7946.0000', '02079460000'],
  ['ask reception', undefined],
  ['*21*0123#', undefined],
])('"%s" is dialled as %s', (phone, number) => expect(dialledNumber(phone)).toBe(number));
