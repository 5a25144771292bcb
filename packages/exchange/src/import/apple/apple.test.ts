import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { causeOf, context, linesOf, read, sample, skipsOf, sourceOf } from '../../testing/files';
import { openImport } from '../openImport';
import { hasOxygenFromWatch, withLowestOxygen } from '../selection';
import { readApple } from './readApple';

const xml = sample('apple-health.xml').toString();
const expected = [
  '2026-03-28T07:00:00 weight 72.5',
  '2026-03-28T07:10:00 pef 430',
  '2026-03-29T03:20:00 spo2 96',
  '2026-03-29T07:12:00 pef 461',
  '2026-03-29T07:12:00 fev1 3.12',
  '2026-04-08T22:30:00 pef 240',
  '2026-04-08T22:35:00 puffs 2',
  '2026-04-09T07:00:00 weight 72.7',
];
const steps = xml.match(/ <Record type="\w+StepCount.*\n/)[0];
const padded = xml.replaceAll(' <Record', `${steps.repeat(150)} <Record`);
const zipped = (text: string) =>
  zipSync({
    'apple_health_export/export_cda.xml': new Uint8Array(1e6),
    'apple_health_export/Exportación.xml': strToU8(text),
    '__MACOSX/._export.xml': new Uint8Array(1e6),
  });

test.each([
  ['as it is', xml],
  ['zipped, with a translated name', zipped(padded)],
  [
    'with its attributes in another order',
    xml.replace(/<Record (type="\w+") (.*?)(\/?>)/g, '<Record $2\n $1$3'),
  ],
  ['with a broken document type', xml.replace('ANY>', 'ANY\n<!ATTLIST Record type CDATA #REQUIRED')],
  [
    'with what XML forbids',
    xml.replaceAll('sourceVersion="1.0"', 'device="<<HKDevice: 0x1>, R&D\v>" x="1" x="2"'),
  ],
  [
    'with types that resemble ours',
    xml.replace(
      '</HealthData>',
      `${steps.replace('StepCount', 'BodyMassIndex')}<WorkoutStatistics type="HKQuantityTypeIdentifierBodyMass"/>$&`,
    ),
  ],
])('the export gives its right result %s', async (_, file) => {
  const preview = await read(file);
  expect([linesOf(preview), skipsOf(preview)]).toEqual([expected, ['2026-03-29 07:12:00 +0200 duplicate']]);
  expect(preview.entries[5]).toMatchObject({ at: Date.parse('2026-04-09T02:30Z'), offset: -240 });
});

test('it makes no difference where the pieces end', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 50, max: 200_000 }), async (size) => {
      const bytes = strToU8(padded);
      const outcome = await readApple(async (take) => {
        for (let at = 0; at < bytes.length; at += size) take(bytes.subarray(at, at + size));
      }, context);
      expect([linesOf(outcome), outcome.skipped.length]).toEqual([expected, 1]);
    }),
    { numRuns: 40 },
  ));

test('an unknown unit and an export that ends early are reported', async () => {
  const preview = await read(xml.slice(0, xml.indexOf('value="160.2"')).replace('unit="kg"', 'unit="oz"'));
  expect(preview.skipped.map(({ reason }) => reason)).toEqual([
    'duplicate',
    'unknownUnit',
    'unreadable',
    'cutOff',
  ]);
});

test('progress rises to the end, and throwing from it cancels', async () => {
  const source = sourceOf(strToU8(xml.replace(steps, steps.repeat(12_000))));
  const shares = [];
  await openImport(source, context, (share) => void shares.push(share));
  expect(shares).toEqual([expect.closeTo(0.35, 0), expect.closeTo(0.7, 0), 1]);
  await expect(openImport(source, context, () => Promise.reject('cancelled'))).rejects.toBe('cancelled');
});

/** Sets the unpacked size that the zip's directory states for its only member. */
function stating(zip: Uint8Array, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test('a zip that would unpack past a limit is refused before it is unpacked', async () => {
  for (const name of ['xl/workbook.xml', 'diary.csv'])
    expect(await causeOf(read(stating(zipSync({ [name]: strToU8('x') }), 2 ** 31)))).toBe('unpacksTooLarge');

  const nineGigabytes = Buffer.alloc(8);
  nineGigabytes.writeBigUInt64LE(9n << 30n);
  // fflate writes no Zip64 field, so another field is renumbered.
  const zip64 = Buffer.from(zipSync({ 'export.xml': [strToU8(xml), { extra: { 99: nineGigabytes } }] }));
  zip64.writeUInt16LE(1, zip64.lastIndexOf(nineGigabytes) - 4);
  expect(await causeOf(read(stating(zip64, 0xffffffff)))).toBe('unpacksTooLarge');
});

test('a zip that understates its size, or holds other XML, is refused at its first piece', async () => {
  expect(await causeOf(read(stating(zipSync({ 'export.xml': strToU8(padded) }), 1000)))).toBe('damaged');
  expect(await causeOf(read(zipSync({ 'export.xml': new Uint8Array(1e6) })))).toBe('unsupported');
});

test("of a watch's many SpO₂ samples, each day's lowest can be kept alone", async () => {
  const [oxygen] = xml.match(/ <Record type="\w+OxygenSaturation.*\n/);
  const night = Array.from({ length: 20 }, (_, index) =>
    oxygen.replaceAll('03:20', `04:${index + 10}`).replace('0.96', '0.98'),
  );
  const [few, many] = [await read(xml), await read(xml.replace(oxygen, oxygen + night.join('')))];
  expect([few, many].map(({ entries }) => hasOxygenFromWatch(entries))).toEqual([false, true]);
  expect(withLowestOxygen(many.entries)).toEqual(few.entries);
});
