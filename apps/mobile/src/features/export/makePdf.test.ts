import { createWording } from '@asthma-diary/core/wording/wording';

jest.mock('@/platform/assets', () => ({
  readAsset: async () =>
    new Uint8Array(
      require('node:fs').readFileSync(
        require
          .resolve('@expo-google-fonts/inter/package.json')
          .replace('package.json', '400Regular/Inter_400Regular.ttf'),
      ),
    ),
}));

test('the PDF is made although the phone’s own TextDecoder knows only UTF-8', async () => {
  expect(() => new TextDecoder('ascii')).toThrow();
  const entries = [{ kind: 'reading', type: 'pef', value: 420, source: 'manual', at: 0, offset: 0 }];
  const range = { from: '1970-01-01', to: '1970-01-02' };
  const context = { zones: { bests: [], limits: [] }, medicines: [] };
  const content = {
    person: {},
    range,
    topics: ['pef'],
    context,
    entries,
    entriesBefore: [],
    medicines: [],
    madeOn: range.to,
  };
  const { makeReport, pdfOptions } = require('./makePdf');
  const bytes = await makeReport(
    { ...content, attacks: [] },
    pdfOptions(createWording({ language: 'de', weightUnit: 'kg' }), () => {}),
  );
  expect(String.fromCharCode(...bytes.slice(0, 5))).toBe('%PDF-');
}, 120_000);
