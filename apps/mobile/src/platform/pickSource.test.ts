import { openImport } from '@asthma-diary/exchange/import/openImport';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { Platform } from 'react-native';
import { pickSource } from './pickSource';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked zip is read in pieces, although the phone’s TextDecoder knows only UTF-8, and then removed', async () => {
  expect(() => new TextDecoder('windows-1252')).toThrow();
  const table = Uint8Array.from('Datum;Peak-Flow;Notiz\n2.4.2026;420;Erk\xe4ltung \x96 5 \x80', (letter) =>
    letter.charCodeAt(0),
  );
  const file = new File(Paths.cache, 'picked.zip');
  file.create();
  file.write(zipSync({ 'diary.csv': table }));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'diary.zip' }] });

  const source = await pickSource();
  const preview = await openImport(source, { now: Date.UTC(2027, 0, 1), person: {}, weightUnit: 'kg' });
  source.discard();
  expect(preview().entries).toMatchObject([{ value: 420, note: 'Erkältung – 5 €' }]);
  expect(file.exists).toBe(false);
});

test('on Android the app makes the copy itself, and never removes the person’s own file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const original = new File(Paths.document, 'backup.zip');
  original.create();
  original.write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: original.uri, name: 'backup.zip' }] });

  const source = await pickSource();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  expect([source.size, ...(await source.read(1, 2))]).toEqual([3, 2, 3]);
  source.discard();
  expect(original.exists).toBe(true);
});
