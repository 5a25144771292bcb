import type { Receipt } from '@asthma-diary/core/api/premium';
import type { Settings } from '../settings';
import { REFUSED, type Verdict, type Verify } from './verdict';

type Verifiers = Record<Receipt['store'], Verify | undefined>;

/** The stores' libraries are large, so they load only where they are set up. */
const loadVerifiers = async ({ billing, publicUrl }: Settings): Promise<Verifiers> => ({
  apple: billing.apple && (await import('./apple')).appleVerifier(billing, billing.apple),
  google: billing.googleKeyFile
    ? (await import('./google')).googleVerifier(billing.appId, billing.googleKeyFile, billing.storeUrl)
    : undefined,
  sandbox: async (purchaseId) => (publicUrl ? REFUSED : { state: 'owned', purchaseId }),
});

const loaded = new WeakMap<Settings, Verifiers>();

/** Throws if the store cannot be asked. */
export async function askStore(settings: Settings, { store, proof }: Receipt): Promise<Verdict> {
  const verifiers = loaded.get(settings) ?? (await loadVerifiers(settings));
  loaded.set(settings, verifiers);
  const verify = verifiers[store];
  if (!verify) throw Object.assign(new Error(), { code: `no key is set for the ${store} store` });
  return verify(proof);
}
