import { catalogApi } from '@asthma-diary/core/api/catalog';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { engines, startTestServer, type TestServer } from '../testing/server';
import { storeList } from './catalog';
import { readOfficialList } from './lists';
import { ListError } from './table';

// Made-up products, in the lists' layouts. 01234562 and 1234562 are one number in two countries.
const AUSTRIAN = [
  'code,approvalName,dosageForm,dosageSize',
  '1234562,"Luftikus 0,1 mg Dosieraerosol",Druckgasinhalation,1 Stück',
  '0000017,Luftikus forte,Pulver zur Inhalation,60 Hübe',
  '0000023,Kräuterruh,Filmtablette,28 Stück',
  '1234567,Wrong check digit,Tablette,5 Stück',
];
const germanZip = (withNames: boolean) =>
  zipSync({
    '20270101-REFERENCE_MEDICINAL_PRODUCT.dsv': strToU8(
      [
        ['RMP_KEY|RMP_PZN|RMP_PFM_NAME', 'RMP_MPD_NAME'],
        ['01234562|01234562|Pulver zur Inhalation', 'Atemfix "neu"'],
        ['00000017|00000017|Tablette', ''],
      ]
        .map((cells) => cells.slice(0, withNames ? 2 : 1).join('|'))
        .join('\r\n'),
    ),
    '20270101-REFERENCE_SUBSTANCE.dsv': strToU8(
      'RSE_KEY|RPP_KEY|RSE_SUBSTANCE_NAME|RSE_SUBSTANCE_STRENGTH\n01234562-1-2|01234562-1|Formoterol|4.5 µg\n01234562-1-1|01234562-1|Budesonid|.16 mg\n01234562-1-1|01234562-1|Budesonid|.16 mg',
    ),
  });
const read = (lines: string[]) => readOfficialList(strToU8(lines.join('\n')));

test('the Austrian list gives forms and pack sizes, but never counts inhalers as puffs', () => {
  const { packs, skipped } = read(AUSTRIAN);
  expect(packs.map(({ form, packUnits }) => [form, packUnits])).toEqual([
    ['inhaler', undefined],
    ['inhaler', 60],
    ['tablet', 28],
  ]);
  expect(skipped.badCode).toEqual(['1234567']);
});

test('it reads the same once a spreadsheet has saved it', () => {
  const saved = [
    '\ufeffASP-Liste;;;',
    '',
    ...AUSTRIAN.map((line) => line.replace(/,(?!1 mg)/g, ';').replace(/^0+/, '')),
    ';;;',
  ];
  expect(read(saved).packs).toEqual(read(AUSTRIAN).packs);
});

test('both German layouts are read, with repeated rows once and strengths as on a box', () => {
  const pack = {
    code: '01234562',
    substance: 'Budesonid + Formoterol',
    strength: '0,16 mg + 4,5 µg',
    form: 'inhaler',
  };
  expect(readOfficialList(germanZip(true))).toMatchObject({
    country: 'DE',
    packs: [{ ...pack, name: 'Atemfix "neu"' }],
    skipped: { nameless: 1 },
  });
  expect(readOfficialList(germanZip(false)).packs).toEqual([{ ...pack, name: pack.substance }]);
});

test('any other file, or a zip that unpacks too far, gets a message', () => {
  expect(() => read(['name,price'])).toThrow('no header row with the columns code');
  expect(() => readOfficialList(zipSync({ 'SUBSTANCE.dsv': new Uint8Array(101e6) }, { level: 1 }))).toThrow(
    'more than 100 MB',
  );
  const zip = germanZip(true);
  fc.assert(
    fc.property(
      fc.nat(zip.length - 30),
      (length) => void expect(() => readOfficialList(zip.slice(0, length))).toThrow(ListError),
    ),
  );
});

describe.each(engines)('on %s', (engine) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
    for (const list of [
      readOfficialList(germanZip(false)),
      read(AUSTRIAN),
      readOfficialList(germanZip(true)),
    ])
      await storeList(server.db, list);
  });
  afterAll(() => server.stop());
  const names = async (endpoint, body) =>
    (await server.call(endpoint, body)).products.map(({ name }) => name);

  test.each([
    ['LUFT', ['Luftikus forte', 'Luftikus 0,1 mg Dosieraerosol']],
    ['luftikus 0.1', ['Luftikus 0,1 mg Dosieraerosol']],
    ['kraeuter', ['Kräuterruh']],
    ['formo bude', ['Atemfix "neu"']],
    ["' | ! % &", []],
  ])('"%s" finds %j', async (query, found) =>
    expect(await names(catalogApi.search, { query })).toEqual(found),
  );

  test('a code is looked up within its country', async () => {
    expect(await names(catalogApi.byCode, { country: 'DE', code: '01234562' })).toEqual(['Atemfix "neu"']);
    expect(await names(catalogApi.byCode, { country: 'AT', code: '1234562' })).toEqual([
      'Luftikus 0,1 mg Dosieraerosol',
    ]);
  });
});
