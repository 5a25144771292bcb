/** A signed transaction stays valid after a refund, so Apple is also asked for its present state. */
import { readFileSync } from 'node:fs';
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { PREMIUM_PRODUCT } from '@asthma-diary/core/api/premium';
import type { BillingSettings } from './settings';
import { REFUSED, storeFetch, type Verify } from './verdict';

/** Not Xcode or LocalTesting: for those the library skips the signature. */
const SERVICES = {
  Production: { environment: Environment.PRODUCTION, host: 'https://api.storekit.apple.com' },
  Sandbox: { environment: Environment.SANDBOX, host: 'https://api.storekit-sandbox.apple.com' },
};

type Send = AppStoreServerAPIClient['makeFetchRequest'];

export function appleVerifier(
  { appId, storeUrl }: BillingSettings,
  apple: NonNullable<BillingSettings['apple']>,
): Verify {
  const [key, root] = [readFileSync(apple.keyFile, 'utf8'), readFileSync(apple.rootFile)];
  const services = apple.environments.map((name) => {
    const { environment, host } = SERVICES[name];
    class Client extends AppStoreServerAPIClient {
      protected override makeFetchRequest(...[path, , method, , headers]: Parameters<Send>) {
        // The library reads only `ok`, `status` and `json()`.
        return storeFetch(storeUrl)(host + path, { method, headers }) as unknown as ReturnType<Send>;
      }
    }
    return {
      client: new Client(key, apple.keyId, apple.issuerId, appId, environment),
      verifier: new SignedDataVerifier([root], false, environment, appId, apple.appNumber),
    };
  });

  return async (proof) => {
    for (const { client, verifier } of services) {
      const signed = await verifier.verifyAndDecodeTransaction(proof).catch(() => undefined);
      if (!signed?.transactionId || signed.productId !== PREMIUM_PRODUCT) continue;
      try {
        const { signedTransactionInfo = '' } = await client.getTransactionInfo(signed.transactionId);
        const { revocationDate, originalTransactionId } =
          await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
        return revocationDate
          ? REFUSED
          : { state: 'owned', purchaseId: originalTransactionId ?? signed.transactionId };
      } catch (error) {
        if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND)
          return REFUSED;
        throw error;
      }
    }
    return REFUSED;
  };
}
