/** `purchaseId` is the same for every proof of one purchase. */
export type Verdict = { state: 'owned'; purchaseId: string } | { state: 'pending' | 'refused' };

/** Throws if the store cannot be asked, which is never taken as a refusal. */
export type Verify = (proof: string) => Promise<Verdict>;

export const REFUSED: Verdict = { state: 'refused' };

const TIMEOUT_MS = 8000;

/** Neither store's library has a time limit of its own, or a setting for its host. */
export const storeFetch =
  (standIn: string | undefined): typeof fetch =>
  (address, init) => {
    const url = new URL(String(address));
    return fetch(standIn ? new URL(url.pathname + url.search, standIn) : url, {
      ...init,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  };
