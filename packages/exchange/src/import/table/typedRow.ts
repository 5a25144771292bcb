/** A row of a table that has one value a row and names its type, as our own CSV does. */
import { attackSchema } from '@asthma-diary/core/attacks/attack';
import { lowReadingSchema } from '@asthma-diary/core/emergency/lowReading';
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import type { Moment } from '@asthma-diary/core/time/moment';
import { CONFIRMED_LOW, textFromCell } from '../../export/cells';
import type { Fault } from '../outcome';
import { isQuantity, readValue, splitBlows, unitNamed } from '../values';
import { isSymptom } from './answers';
import type { Column } from './columns';
import { type Meaning, meaningOf } from './headings';
import type { Row } from './rowTime';

/** A value, and how it is to be read. */
export type ValueCell = Meaning & { text: string; time?: Column };

const numberIn = (text: string) => (text ? Number(text.replace(',', '.')) : undefined);

/** Either a whole entry, or a cell like those of any other table. */
export function readTypedRow(
  { text: textOf }: Row,
  moment: Moment,
  weightUnit?: string,
): ImportedEntry | ValueCell | Fault {
  const [type, text, detail] = [textOf('type'), textOf('value'), textOf('detail')];
  // Its answers stand in columns of their own.
  if (type === 'symptoms') return { kind: 'symptoms', ...moment };
  if (type === 'dose') return { reason: 'medicine', text: textFromCell(detail) };
  if (type === 'attack') {
    const { data } = attackSchema.safeParse({ ...moment, type: detail, days: numberIn(text) });
    return data ? { kind: 'attack', ...data } : { reason: 'unknownType', text: `${detail} ${text}`.trim() };
  }
  if (!text) return { reason: 'noValue', text };
  const low =
    detail === CONFIRMED_LOW && lowReadingSchema.safeParse({ ...moment, type, value: numberIn(text) }).data;
  if (low) return { kind: 'lowReading', ...low };

  const meaning = meaningOf(type);
  if (meaning && isSymptom(meaning.role)) return { ...meaning, text };
  if (!meaning || meaning.unnamed || !isQuantity(meaning.role)) return { reason: 'unknownType', text: type };
  const { role } = meaning;
  const unit = textOf('unit')
    ? unitNamed(role, textOf('unit'))
    : (meaning.unit ?? (role === 'weight' ? weightUnit : undefined));
  if (textOf('unit') && !unit) return { reason: 'unknownUnit', text: textOf('unit') };
  // If someone has corrected the value and left the blows alone, the value stands.
  const blows = splitBlows(textOf('blows')).map((blow) => Number(readValue(role, blow, unit)));
  return {
    ...meaning,
    unit,
    text: Math.max(...blows) === readValue(role, text, unit) ? textOf('blows') : text,
  };
}
