import { MINUTE } from '@asthma-diary/core/time/dates';
import { type Moment, wallTimeOf } from '@asthma-diary/core/time/moment';

/** `2026-04-08T22:30:00` */
export const localTimeOf = (moment: Moment): string =>
  new Date(wallTimeOf(moment)).toISOString().slice(0, 19);

/** `-04:00` */
export const offsetOf = ({ offset }: Moment): string =>
  (offset < 0 ? '-' : '+') + new Date(Math.abs(offset) * MINUTE).toISOString().slice(11, 16);
