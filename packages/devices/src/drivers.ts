import type { Advertisement, Sought } from './bluetooth';
import type { Driver } from './driver';
import { berrymedBci } from './drivers/berrymedBci';
import { miScaleV1, miScaleV2 } from './drivers/miScale';
import { sigGhs } from './drivers/sigGhs';
import { sigPlxContinuous, sigPlxSpot } from './drivers/sigPlx';
import { sigWeight } from './drivers/sigWeight';
import { vitalograph4000 } from './drivers/vitalograph4000';

/** Where several recognise a device, the first that fits is used. Xiaomi's scales pose as standard ones. */
export const drivers: Driver[] = [
  vitalograph4000,
  sigGhs,
  miScaleV1,
  miScaleV2,
  sigWeight,
  sigPlxSpot,
  sigPlxContinuous,
  berrymedBci,
];

const allOf = (list: keyof Sought): string[] => [
  ...new Set(drivers.flatMap((driver) => ('sought' in driver && driver.sought[list]) || [])),
];

export const sought: Sought = {
  services: allOf('services'),
  namePrefixes: allOf('namePrefixes'),
  furtherServices: allOf('furtherServices'),
};

export const driversFor = (advertisement: Advertisement): Driver[] =>
  drivers.filter((driver) => driver.recognises(advertisement));
