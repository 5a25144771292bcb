import { pollenDaySchema } from '@asthma-diary/core/pollen/outlook';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dwdFile, openMeteoReply } from '../testing/pollen';
import { readDwd, readOpenMeteo } from './feeds';

const odd = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(-1, 1e300, '', '-1', '2-3', '9', null));

/** The reply, with one of its values replaced. */
const damaged = (reply: object) =>
  fc.tuple(fc.nat(300), odd).map(([position, replacement]) => {
    let seen = 0;
    return JSON.parse(JSON.stringify(reply, (_, value) => (seen++ === position ? replacement : value)));
  });

test.each([
  ['DWD', dwdFile('2027-04-12', '2', '2-3', '1'), (reply) => [...readDwd(reply).values()]],
  ['Open-Meteo', openMeteoReply('2027-04-12', () => 50), (reply) => [readOpenMeteo(reply)]],
])('a damaged %s reply is refused, or gives only valid days', (_, reply, read) => {
  let accepted = 0;
  fc.assert(
    fc.property(damaged(reply), (body) => {
      let feeds = [];
      try {
        feeds = read(body);
        accepted++;
      } catch {}
      for (const { source, days } of feeds) for (const day of days) pollenDaySchema.parse({ ...day, source });
    }),
    { numRuns: 500 },
  );
  expect(accepted).toBeGreaterThan(0);
});
