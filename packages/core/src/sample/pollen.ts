import { keptDayOf } from '../pollen/keptDay';
import type { Place } from '../pollen/place';
import { nearestLevel } from '../pollen/scale';
import { dayOfYear } from '../pollen/seasons';
import type { DiaryRecord } from '../records/registry';
import type { Story } from './story';

export const SAMPLE_PLACE: Place = { country: 'DE', postcode: '10115', lat: 52.5, lon: 13.4, region: '50' };

/** Made up like the rest of the story, and so never kept as a forecast. The app adds today's. */
export const samplePollen = ({ days, personId }: Story): DiaryRecord[] =>
  days.slice(0, -1).map(({ date }) => {
    const season = (peakDay: number, widthDays: number, height: number) =>
      nearestLevel(height * Math.exp(-(((dayOfYear(date) - peakDay) / widthDays) ** 2)));
    const levels = {
      hazel: season(48, 32, 3),
      birch: season(106, 20, 5),
      grasses: season(165, 42, 5),
      mugwort: season(222, 22, 3),
    };
    return keptDayOf(personId, { date, source: 'calendar', levels });
  });
