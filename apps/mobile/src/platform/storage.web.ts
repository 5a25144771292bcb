/** False if the browser reserves the right to clear this site's storage when space runs low. */
export const askToKeepStorage = (): Promise<boolean> => navigator.storage.persist();

const LOCK = 'asthma-diary-storage';

/** Kept, since a reload of code during development would otherwise wait for its own tab. */
let claim: Promise<void> | undefined;

/** Only one tab can open the database. Resolves once this one may, and holds on until it closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((claimed, failed) => {
    const hold = () => {
      claimed();
      return new Promise<never>(() => {});
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWaiting();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(failed);
  });
  return claim;
}
