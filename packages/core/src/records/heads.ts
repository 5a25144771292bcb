/** Schedules and action plans are chains of versions, each naming those that it replaces. */
interface Version {
  id: string;
  at: number;
  replaces: string[];
}

/** Every device puts them in the same order. */
export const inOrder = <V extends Version>(versions: V[]): V[] =>
  [...versions].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));

/** Oldest first; the last one applies. There are several if two devices made one without seeing each other. */
export function currentVersions<V extends Version>(versions: V[]): V[] {
  const replaced = new Set(versions.flatMap(({ replaces }) => replaces));
  return inOrder(versions.filter(({ id }) => !replaced.has(id)));
}

/** Places a new version after all that it replaces, whatever this device's clock says. */
export function successorOf(versions: Version[], now: number): Omit<Version, 'id'> {
  const current = currentVersions(versions);
  return { at: Math.max(now, ...current.map(({ at }) => at + 1)), replaces: current.map(({ id }) => id) };
}
