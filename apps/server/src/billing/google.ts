import { PREMIUM_PRODUCT } from '@asthma-diary/core/api/premium';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { REFUSED, storeFetch, type Verify } from './verdict';

/** ProductPurchase.purchaseState. A refund that takes the product back shows as 1, cancelled. */
const [PURCHASED, PENDING] = [0, 2];

/** A token that is made up, of another product or app, or void. Any other failure is ours or Google's. */
const BAD_TOKEN = [400, 404, 410];

export function googleVerifier(packageName: string, keyFile: string, storeUrl?: string): Verify {
  const client = new auth.JWT({
    keyFile,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation: storeFetch(storeUrl) },
  });
  const { products } = androidpublisher({ version: 'v3', auth: client, retry: false }).purchases;

  return async (token) => {
    // By itself, because a refusal of our own key is a 400 too.
    await client.getAccessToken();
    const purchase = { packageName, productId: PREMIUM_PRODUCT, token };
    const reply = await products.get(purchase).catch((error: { status?: number }) => {
      if (!BAD_TOKEN.includes(error.status ?? 0)) throw error;
    });
    const { purchaseState, acknowledgementState, productId } = reply?.data ?? {};
    if (productId && productId !== PREMIUM_PRODUCT) return REFUSED;
    if (purchaseState !== PURCHASED) return purchaseState === PENDING ? { state: 'pending' } : REFUSED;
    // Google refunds what is not acknowledged within three days.
    if (!acknowledgementState) await products.acknowledge({ ...purchase, requestBody: {} });
    return { state: 'owned', purchaseId: token };
  };
}
