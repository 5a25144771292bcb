/** The App Store and Google Play, through expo-iap. */
import type { Billing, Purchase } from '@asthma-diary/client/premium/billing';
import { PREMIUM_PRODUCT } from '@asthma-diary/core/api/premium';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase as StorePurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

type Ending = Awaited<ReturnType<Billing['buy']>>;

/** Errors that are no failure. */
const ENDINGS: Record<string, Ending | undefined> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'bought',
  [ErrorCode.DuplicatePurchase]: 'bought',
};

/** Before every call: Play drops the connection at will, and connecting twice does no harm. */
async function connect(): Promise<void> {
  if (!(await initConnection())) throw new Error('The store is not available');
}

const isOurs = ({ productId }: StorePurchase) => productId === PREMIUM_PRODUCT;

const purchaseOf = (purchase: StorePurchase): Purchase => ({
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  // On iOS this is the signed transaction.
  proof: purchase.purchaseToken ?? '',
  pending: purchase.purchaseState !== 'purchased',
  async finish() {
    if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid))
      await finishTransaction({ purchase, isConsumable: false });
  },
});

/** The result comes as an event, as the request's answer, or as both. */
function buy(): Promise<Ending> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Ending>((end, fail) => {
    const onPurchase = (purchase: StorePurchase) => {
      if (isOurs(purchase)) end(purchase.purchaseState === 'purchased' ? 'bought' : 'pending');
    };
    const onError = (error: { code?: string }) => {
      const ending = ENDINGS[error.code ?? ''];
      return ending ? end(ending) : fail(error);
    };
    subscriptions.push(purchaseUpdatedListener(onPurchase), purchaseErrorListener(onError));
    const request = { apple: { sku: PREMIUM_PRODUCT }, google: { skus: [PREMIUM_PRODUCT] } };
    requestPurchase({ type: 'in-app', request }).then(
      (answer) => [answer ?? []].flat().forEach(onPurchase),
      onError,
    );
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

export const appStore: Billing | undefined = {
  isSandbox: false,
  async price() {
    await connect();
    const [product] = (await fetchProducts({ skus: [PREMIUM_PRODUCT], type: 'in-app' })) ?? [];
    if (!product) throw new Error('The store does not list the product');
    return product.displayPrice;
  },
  buy: () => connect().then(buy),
  async purchases() {
    await connect();
    return (await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })).filter(isOurs).map(purchaseOf);
  },
  restore: () => connect().then(restorePurchases),
  onPurchase(listener) {
    const subscription = purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
};
