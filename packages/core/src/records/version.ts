/**
 * Which of two versions of a record wins: the greater string, in code and in SQL (`COLLATE "C"`) alike.
 * A version is the time of the edit, then the installation that made it, which breaks ties.
 */
import { z } from 'zod';

const STAMP_DIGITS = 15;

export const versionSchema = z.string().regex(/^\d{15}-[0-9a-f]{12}$/);

export const updatedAtOf = (version: string): number => Number(version.slice(0, STAMP_DIGITS));

/** Always beats `seen`, whatever the clock says. */
export function nextVersion(now: number, installationId: string, seen?: string): string {
  const stamp = Math.max(now, seen ? updatedAtOf(seen) + 1 : 0);
  // The last 12 digits of a random UUID are all random.
  return `${String(stamp).padStart(STAMP_DIGITS, '0')}-${installationId.slice(-12)}`;
}
