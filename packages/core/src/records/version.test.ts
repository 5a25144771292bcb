import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextVersion, versionSchema } from './version';

const clock = fc.integer({ min: 0, max: Date.UTC(2200, 0, 1) });

test('an edit beats the version it saw, whatever either clock says', () => {
  fc.assert(
    fc.property(clock, clock, fc.uuid(), fc.uuid(), (theirClock, ourClock, them, us) => {
      const seen = nextVersion(theirClock, them);
      const edit = versionSchema.parse(nextVersion(ourClock, us, seen));
      expect(edit > seen).toBe(true);
    }),
  );
});

test('of two independent edits the later wins, and installations break a tie', () => {
  const [a, b] = ['00000000-0000-4000-8000-00000000000a', '00000000-0000-4000-8000-00000000000b'];
  expect(nextVersion(1000, a) > nextVersion(999, b)).toBe(true);
  expect(nextVersion(1000, b) > nextVersion(1000, a)).toBe(true);
});
