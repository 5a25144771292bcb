import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkType, FileRefused } from './fileType';

const bytesOf = (text: string) => Buffer.from(text, 'latin1');
const HEIC = '\0\0\0\x18ftypheic';

test.each([
  ['Befund 12.03', '%PDF-1.7', 'application/pdf'],
  ['PLAN.PDF', '\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
  ['scan.png', '\x89PNG\r\n\x1a\n', 'image/png'],
  ['IMG_1.HEIC', HEIC, 'image/heic'],
  ['IMG_1.jpg', HEIC, 'image/heic'],
  ['IMG_1.heic', '\xff\xd8\xff\xe0 %PDF-1', 'image/jpeg'],
])('%s is taken', (name, head, type) => expect(checkType(name, bytesOf(head))).toBe(type));

test('a page or an archive with a PDF inside is no PDF, under any name', () =>
  fc.assert(
    fc.property(fc.string(), fc.constantFrom('<html>', 'PK\x03\x04'), fc.string(), (name, head, rest) => {
      expect(() => checkType(name, bytesOf(`${head}${rest}%PDF-1.4`))).toThrow(FileRefused);
    }),
  ));
