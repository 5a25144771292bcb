import type { Billing } from '@asthma-diary/client/premium/billing';
import { hasPremium } from '@asthma-diary/client/premium/premium';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { appStore } from '@/platform/appStore';
import { loadSandbox } from '@/platform/sandbox';
import { useNow } from '@/ui/clock';
import { useDiaryQuery } from '../diary/useDiary';

/** Undefined where nothing can be bought: in a browser, on a deployed server. */
export async function openBilling(wording: Wording): Promise<Billing | undefined> {
  if (process.env.EXPO_PUBLIC_REAL_STORE) return appStore;
  return (await loadSandbox())?.sandboxStore(wording) ?? appStore;
}

/** Undefined until it has been read. */
export const usePremium = (): boolean | undefined =>
  useDiaryQuery(['premium', useNow()], ({ store }) => hasPremium(store)).data;
