import { checkPremium, hasEverBought } from '@asthma-diary/client/premium/premium';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { appStore } from '@/platform/appStore';
import { useWording } from '@/ui/wording';
import { diaries } from '../diary/diaries';
import { openBilling } from './usePremium';

/** Renews the status, notices a refund, and completes a purchase that was pending or cut short. */
export function PremiumService() {
  const wording = useWording();
  useEffect(() => {
    async function renew(): Promise<void> {
      const diary = diaries.opened();
      // On a phone a purchase can also begin in the store itself, with a promo code.
      if (diary && (appStore || (await hasEverBought(diary.store))))
        await checkPremium(diary, await openBilling(wording));
    }
    // The status stays as it was if the diary is closed meanwhile, or the disk is full.
    const tryRenewing = () => void renew().catch(() => {});
    tryRenewing();
    const stopListening = appStore?.onPurchase(tryRenewing);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && tryRenewing());
    return () => {
      stopListening?.();
      subscription.remove();
    };
  }, [wording]);
  return null;
}
