import { roundTo } from '../readings/measures';
import type { Wording } from '../wording/wording';
import type { Comparison } from './earlyNotice';

/** One fact, with no verdict: "Reliever: 4 puffs a day; usually 0.5". */
export function describeComparison(
  { sign, recent, recentMean, usual, usualMean }: Comparison,
  { t, format }: Wording,
): string {
  const daysWith = (values: number[]) => values.filter((value) => value > 0).length;
  const counts = {
    days: daysWith(recent),
    of: recent.length,
    usualDays: daysWith(usual),
    usualOf: usual.length,
  };
  switch (sign) {
    case 'reliever':
      return t('notice.reliever', {
        recent: format.number(roundTo(recentMean, 1)),
        usual: format.number(roundTo(usualMean, 1)),
      });
    case 'nightWaking':
      return t('notice.nightWaking', counts);
    case 'symptoms':
      // Someone who has symptoms on most days learns nothing from a count of days.
      return t(counts.usualDays * 2 > counts.usualOf ? 'notice.strongerSymptoms' : 'notice.symptoms', counts);
    case 'peakFlow':
      return t('notice.peakFlow', {
        recent: format.measurement('pef', recentMean),
        usual: format.value('pef', usualMean),
      });
  }
}
