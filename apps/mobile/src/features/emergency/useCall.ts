import { emergencyNumberIn } from '@asthma-diary/core/emergency/numbers';
import { dialledNumber } from '@asthma-diary/core/plan/actionPlan';
import { useCalendars } from 'expo-localization';
import { Linking } from 'react-native';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';

export const useEmergencyNumber = (): string => emergencyNumberIn(useCalendars()[0].timeZone);

export function useCall(): (number: string) => void {
  const { t } = useWording();
  return (number) =>
    void Linking.openURL(`tel:${dialledNumber(number) ?? ''}`).catch(() =>
      showToast({ message: t('emergency.cannotCall', { number }) }),
    );
}
