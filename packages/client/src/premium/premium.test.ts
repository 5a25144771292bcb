import { PREMIUM_GRACE_MS } from '@asthma-diary/core/api/premium';
import { DAY } from '@asthma-diary/core/time/dates';
import { expect, test, vi } from 'vitest';
import { localAuth } from '../account/auth';
import { openTestStore } from '../testing/sqlite';
import { buyPremium, checkPremium, hasPremium, restorePremium } from './premium';

async function setUp(call?) {
  const clock = { now: Date.parse('2027-01-06') };
  const store = await openTestStore({ now: () => clock.now });
  const purchase = { store: 'apple', proof: 'signed', pending: false, finish: vi.fn(async () => {}) };
  const billing = {
    buy: vi.fn(async () => 'bought'),
    purchases: vi.fn(async () => [purchase]),
    restore: vi.fn(async () => {}),
  };
  return {
    clock,
    store,
    purchase,
    billing,
    diary: { store, auth: call ? { signIn: () => ({}), call } : localAuth },
  };
}

test('without an account the store decides, and its yes lasts 7 days while it cannot be asked', async () => {
  const { clock, store, diary, billing } = await setUp();
  expect(await buyPremium(diary, billing)).toBe('unlocked');
  billing.purchases.mockRejectedValue(new Error('offline'));
  clock.now += 7 * DAY - 1;
  expect([await checkPremium(diary, billing), await hasPremium(store)]).toEqual(['unreachable', true]);
  clock.now += 1;
  expect(await hasPremium(store)).toBe(false);
  clock.now -= 30 * DAY;
  expect(await hasPremium(store)).toBe(false);
});

test('a refund ends it at once', async () => {
  const { store, diary, billing } = await setUp();
  await buyPremium(diary, billing);
  billing.purchases.mockResolvedValue([]);
  expect([await restorePremium(diary, billing), await hasPremium(store)]).toEqual(['none', false]);
});

test('cancelled, failed and pending purchases unlock nothing, until the pending one is paid', async () => {
  const { store, diary, billing, purchase } = await setUp();
  purchase.pending = true;
  billing.buy
    .mockResolvedValueOnce('cancelled')
    .mockRejectedValueOnce(new Error('declined'))
    .mockResolvedValueOnce('pending');
  for (const outcome of ['cancelled', 'failed', 'pending'])
    expect(await buyPremium(diary, billing)).toBe(outcome);
  expect([await checkPremium(diary, billing), await hasPremium(store)]).toEqual(['pending', false]);
  expect(purchase.finish).not.toHaveBeenCalled();
  purchase.pending = false;
  expect(await checkPremium(diary, billing)).toBe('unlocked');
});

test('with an account only the server decides, and a purchase is finished only after its yes', async () => {
  const call = vi
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValueOnce({ validForMs: 0, hindrance: 'refused' });
  const { store, diary, billing, purchase } = await setUp(call);
  expect(await buyPremium(diary, billing)).toBe('unreachable');
  expect([await checkPremium(diary, billing), await hasPremium(store)]).toEqual(['refused', false]);
  expect(purchase.finish).not.toHaveBeenCalled();
  call.mockResolvedValue({ validForMs: PREMIUM_GRACE_MS });
  expect([await checkPremium(diary, billing), await hasPremium(store)]).toEqual(['unlocked', true]);
  expect(call.mock.lastCall[1]).toEqual({ receipts: [{ store: 'apple', proof: 'signed' }] });
  expect(purchase.finish).toHaveBeenCalledOnce();
});
