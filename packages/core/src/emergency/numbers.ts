/** The ambulance number where the phone is. Its time zone follows it abroad; its region setting does not. */

const BY_TIME_ZONE: [RegExp, string][] = [
  [/^Europe\/(London|Belfast|Jersey|Guernsey|Isle_of_Man)$/, '999'],
  [/^Europe\/(Vienna|Zurich|Vaduz)$/, '144'],
  [/^(Europe\/|Atlantic\/(Canary|Madeira|Azores|Reykjavik)$)/, '112'],
  [/^Australia\//, '000'],
  [/^Pacific\/Auckland$/, '111'],
  [/^America\/Sao_Paulo$/, '192'],
  [/^(America\/|Pacific\/Honolulu$)/, '911'],
  [/^Asia\/(Tokyo|Seoul|Taipei)$/, '119'],
  [/^Asia\/Shanghai$/, '120'],
];

/** Mobile networks treat 112 as an emergency call in most countries (3GPP TS 22.101, section 10). */
const ANYWHERE = '112';

export const emergencyNumberIn = (timeZone: string | null): string =>
  BY_TIME_ZONE.find(([zones]) => zones.test(timeZone ?? ''))?.[1] ?? ANYWHERE;
