import { expect, test, vi } from 'vitest';
import { messagesIn } from './messages';
import { createWording } from './wording';

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (language: 'en' | 'de') =>
  Object.fromEntries(
    flatten(messagesIn(language)).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test('German has every message and every placeholder that English has', () => {
  expect(placeholders('de')).toEqual(placeholders('en'));
});

test('no message makes a claim that the app may not make', () => {
  const forbidden =
    /\b(class I|Klasse I|CE|certified|zertifiziert|validated|validiert|all clear|Entwarnung)\b/;
  const all = [...flatten(messagesIn('en')), ...flatten(messagesIn('de'))];
  expect(all.filter(([, text]) => forbidden.test(text))).toEqual([]);
});

test.each(['<b>&"', '$t(common.save)', '{{max}}', '$&'])(
  'the text %s stays text inside a message',
  (text) => {
    const { t } = createWording({ language: 'en', weightUnit: 'kg' });
    expect(t('common.problem.range', { min: text, max: 9 })).toBe(`Enter a value between ${text} and 9.`);
  },
);

test('plurals work without Intl.PluralRules, which phones lack', ({ onTestFinished }) => {
  vi.stubGlobal('Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  onTestFinished(() => void vi.unstubAllGlobals());
  const { t } = createWording({ language: 'de', weightUnit: 'kg' });
  expect([1, 2].map((count) => t('medicines.amount.inhaler', { count, amount: count }))).toEqual([
    '1 Hub',
    '2 Hübe',
  ]);
});
