import { bestKeptDays, type KeptDay } from '@asthma-diary/core/pollen/keptDay';
import type { DateRange } from '@asthma-diary/core/time/dates';
import type { Reader } from '../store/reader';

export const loadKeptDays = async (reader: Reader, personId: string, range: DateRange): Promise<KeptDay[]> =>
  bestKeptDays(await reader.list('pollenDay', { personId, range }));
