/** Reads BfArM's reference database (a zip of three tables) and Austria's ASP list (one table). */
import type { Country } from '@asthma-diary/core/catalog/productCode';
import { CODE_LENGTH, isValidCode } from '@asthma-diary/core/catalog/productCode';
import type { MedicineForm } from '@asthma-diary/core/medicines/medicine';
import { group } from 'd3-array';
import { unzipSync } from 'fflate';
import { ListError, readTable } from './table';

/** Packed or unpacked. The German list is about 20 MB. */
export const MAX_LIST_MB = 100;

export interface Pack {
  code: string;
  name: string;
  substance: string;
  strength: string;
  form: MedicineForm;
  packUnits?: number;
}

export interface OfficialList {
  country: Country;
  packs: Pack[];
  /** Rows that were left out, by reason. */
  skipped: { badCode: string[]; nameless: number };
}

/** The first match counts: "Hartkapsel mit Pulver zur Inhalation" is no tablet. */
const FORMS: [RegExp, MedicineForm][] = [
  [/vernebler/i, 'nebuliser'],
  [/nasenspray/i, 'nasalSpray'],
  [/inhal|dosieraerosol/i, 'inhaler'],
  [/injekt|fertigspritze|fertigpen/i, 'injection'],
  [/tablette|kapsel|dragee/i, 'tablet'],
];
const formOf = (text: string): MedicineForm => FORMS.find(([words]) => words.test(text))?.[1] ?? 'other';

function listOf(country: Country, rows: Pack[]): OfficialList {
  // Spreadsheets drop leading zeros.
  const packs = rows.map((pack) => ({
    ...pack,
    code: pack.code.replace(/^\d+$/, (digits) => digits.padStart(CODE_LENGTH[country], '0')),
  }));
  const valid = packs.filter(({ code }) => isValidCode(country, code));
  const named = valid.filter(({ name }) => name);
  const badCode = packs.filter(({ code }) => !isValidCode(country, code)).map(({ code }) => code);
  return {
    country,
    packs: [...new Map(named.map((pack) => [pack.code, pack])).values()],
    skipped: { badCode, nameless: valid.length - named.length },
  };
}

function readAustrian(bytes: Uint8Array): OfficialList {
  const rows = readTable(bytes, {
    name: 'The ASP list',
    columns: ['code', 'approvalName', 'dosageForm', 'dosageSize'],
    quoted: true,
  });
  return listOf(
    'AT',
    rows.map(({ code, approvalName, dosageForm, dosageSize }) => {
      const form = formOf(`${dosageForm} ${approvalName}`);
      const [, count, unit = ''] = /^(\d{1,4})\s+(\S+)$/.exec(dosageSize) ?? [];
      // For sprays, "1 Stück" counts devices, and must not become a stock of 1.
      const countsUnits =
        /^H[uü]b/i.test(unit) || (/^St/i.test(unit) && ['tablet', 'injection', 'nebuliser'].includes(form));
      return {
        code,
        name: approvalName,
        substance: '',
        strength: '',
        form,
        packUnits: countsUnits ? Number(count) : undefined,
      };
    }),
  );
}

function unpack(zip: Uint8Array): Record<string, Uint8Array> {
  let unpacked = 0;
  try {
    return unzipSync(zip, {
      filter({ name, originalSize }) {
        if (!/(MEDICINAL_PRODUCT|SUBSTANCE)\.\w+$/i.test(name) || name.includes('__MACOSX')) return false;
        unpacked += originalSize;
        if (unpacked > MAX_LIST_MB * 1e6)
          throw new ListError(`The zip unpacks to more than ${MAX_LIST_MB} MB.`);
        return true;
      },
    });
  } catch (error) {
    throw error instanceof ListError ? error : new ListError('The zip is damaged.');
  }
}

function readGerman(zip: Uint8Array): OfficialList {
  const files = Object.entries(unpack(zip));
  function table<Column extends string>(name: string, columns: Column[], optional?: Column[]) {
    const file = files.find(([path]) => path.toUpperCase().includes(name));
    if (!file) throw new ListError(`The zip has no ${name} file, so it is not BfArM's reference database.`);
    return readTable(file[1], { name, columns, optional, quoted: false });
  }
  // Editions up to 2024 have no names; their packs are known by their substances.
  const products = table(
    'MEDICINAL_PRODUCT',
    ['RMP_KEY', 'RMP_PZN', 'RMP_PFM_NAME', 'RMP_MPD_NAME'],
    ['RMP_MPD_NAME'],
  );
  const substances = table('SUBSTANCE', [
    'RSE_KEY',
    'RPP_KEY',
    'RSE_SUBSTANCE_NAME',
    'RSE_SUBSTANCE_STRENGTH',
  ]);
  const once = new Map(substances.map((row) => [row.RSE_KEY, row]));
  const byProduct = group(
    [...once.values()].sort((a, b) => (a.RSE_KEY < b.RSE_KEY ? -1 : 1)),
    ({ RPP_KEY }) => RPP_KEY.split('-')[0],
  );

  return listOf(
    'DE',
    products.map(({ RMP_KEY, RMP_PZN, RMP_PFM_NAME, RMP_MPD_NAME }) => {
      const parts = byProduct.get(RMP_KEY) ?? [];
      const substance = parts.map((part) => part.RSE_SUBSTANCE_NAME).join(' + ');
      const strength = parts
        .map((part) => part.RSE_SUBSTANCE_STRENGTH.replace(/(^|\s)\./g, '$10.').replaceAll('.', ','))
        .join(' + ');
      return {
        code: RMP_PZN,
        name: RMP_MPD_NAME || substance,
        substance,
        strength,
        form: formOf(RMP_PFM_NAME),
      };
    }),
  );
}

export function readOfficialList(bytes: Uint8Array): OfficialList {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;
  const list = isZip ? readGerman(bytes) : readAustrian(bytes);
  if (list.packs.length === 0)
    throw new ListError('The list holds no pack with both a valid PZN and a name.');
  return list;
}
