import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { appStore } from './appStore';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: async () => true,
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
}));

const bought = { productId: 'premium_unlock', purchaseState: 'purchased', purchaseToken: 'signed' };
const emit = (listen, event) => async () => void listen.mock.lastCall[0](event);

test.each([
  ['bought', async () => bought],
  ['bought', emit(purchaseUpdatedListener, bought)],
  ['bought', () => Promise.reject({ code: ErrorCode.AlreadyOwned })],
  ['pending', emit(purchaseUpdatedListener, { ...bought, purchaseState: 'pending' })],
  ['pending', () => Promise.reject({ code: ErrorCode.DeferredPayment })],
  ['cancelled', emit(purchaseErrorListener, { code: ErrorCode.UserCancelled })],
])('a purchase ends as %s, by answer or by event (%#)', async (ending, request) => {
  requestPurchase.mockImplementation(request);
  expect(await appStore.buy()).toBe(ending);
});

test('any other error is a failure', async () => {
  requestPurchase.mockRejectedValue({ code: ErrorCode.NetworkError });
  await expect(appStore.buy()).rejects.toEqual({ code: 'network-error' });
});

test('only our product is listed, and finishing never consumes it', async () => {
  getAvailablePurchases.mockResolvedValue([{ ...bought, productId: 'other' }, bought]);
  const purchases = await appStore.purchases();
  expect(purchases).toMatchObject([{ store: 'apple', proof: 'signed', pending: false }]);
  await purchases[0].finish();
  expect(finishTransaction).toHaveBeenCalledWith({ purchase: bought, isConsumable: false });
});
