import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Bytes, FileFacts, Mime } from '../files/file';
import type { DiaryRecord } from '../records/registry';
import { DAY } from '../time/dates';
import { momentAt } from '../time/moment';
import type { Language } from '../wording/messages';
import { inhalerPictures } from './inhalerPictures';
import type { Story } from './story';

/** A title, then a heading and a line for each zone. The plan names no dose: nobody may take it for theirs. */
const PLAN = {
  en: [
    'Asthma action plan (sample)',
    ['Green: no symptoms', 'Take your medicines as agreed with your doctor.'],
    ['Yellow: getting worse', 'Use your reliever as agreed, and call the practice today.'],
    ['Red: emergency', 'Use your reliever as agreed. If it does not help, call for an ambulance.'],
  ],
  de: [
    'Asthma-Notfallplan (Beispiel)',
    ['Grün: keine Beschwerden', 'Nehmen Sie Ihre Medikamente wie ärztlich vereinbart.'],
    ['Gelb: es wird schlechter', 'Bedarfsspray wie vereinbart, und noch heute die Praxis anrufen.'],
    ['Rot: Notfall', 'Bedarfsspray wie vereinbart. Hilft es nicht, den Rettungsdienst rufen.'],
  ],
} as const;
const ZONE_COLOURS = ['.84 .95 .92', '1 .95 .76', '1 .87 .85'];

/** One A5 page, written out here so that opening the sample does not have to load the PDF library. */
function planPdf(language: Language): Bytes {
  const [title, ...zones] = PLAN[language];
  const text = (size: number, y: number, line: string) => `0 g BT /F ${size} Tf 36 ${y} Td (${line}) Tj ET`;
  const page = [
    text(22, 540, title),
    ...zones.flatMap(([heading, line], index) => [
      `${ZONE_COLOURS[index]} rg 24 ${420 - index * 100} 372 88 re f`,
      text(17, 474 - index * 100, heading),
      text(11, 446 - index * 100, line),
    ]),
  ].join('\n');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 595]/Resources<</Font<</F 4 0 R>>>>/Contents 5 0 R>>',
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
    `<</Length ${page.length}>>\nstream\n${page}\nendstream`,
  ];
  let pdf = '%PDF-1.4\n';
  let index = 'xref\n0 6\n0000000000 65535 f \n';
  for (const [position, object] of objects.entries()) {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  return latin1Bytes(`${pdf}${index}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF\n`);
}

const latin1Bytes = (text: string): Bytes => Uint8Array.from(text, (character) => character.charCodeAt(0));

const factsOf = (mime: Mime, bytes: Bytes): FileFacts => ({
  mime,
  sizeBytes: bytes.length,
  sha256: bytesToHex(sha256(bytes)),
});

const pictures = () => inhalerPictures.map((base64) => latin1Bytes(atob(base64)));

export function samplePhotos({ now, personId, newId }: Story, records: DiaryRecord[]): DiaryRecord[] {
  const inhalers = records.filter((record) => record.kind === 'medicine' && record.form === 'inhaler');
  return pictures().flatMap((bytes, index) => {
    const medicineId = inhalers[index]?.id;
    return medicineId
      ? {
          kind: 'medicinePhoto',
          id: newId(),
          personId,
          medicineId,
          ...momentAt(now),
          ...factsOf('image/png', bytes),
        }
      : [];
  });
}

export const sampleDocuments = ({ now, language, personId, newId }: Story): DiaryRecord[] => [
  {
    kind: 'document',
    id: newId(),
    personId,
    ...momentAt(now - 12 * DAY),
    category: 'emergencyPlan',
    title: PLAN[language][0],
    ...factsOf('application/pdf', planPdf(language)),
  },
];

/** The files that the sample's records describe, by checksum. */
export const sampleFiles = (language: Language): Map<string, Bytes> =>
  new Map([planPdf(language), ...pictures()].map((bytes) => [bytesToHex(sha256(bytes)), bytes]));
