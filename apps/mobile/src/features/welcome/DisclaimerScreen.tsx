import { todayAt } from '@asthma-diary/core/time/moment';
import { Card, Footnote } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { usePreferences } from '../shell/preferences';

export function DisclaimerScreen() {
  const { t, format } = useWording();
  const acceptedAt = usePreferences((preferences) => preferences.disclaimerAcceptedAt);
  return (
    <Screen title={t('welcome.disclaimer.title')}>
      <Card>
        <Text strong>{t('welcome.disclaimer.short')}</Text>
        <Text>{t('welcome.disclaimer.facts')}</Text>
        <Text>{t('welcome.disclaimer.plan')}</Text>
      </Card>
      {acceptedAt !== undefined && (
        <Footnote>{t('welcome.disclaimer.acceptedOn', { date: format.date(todayAt(acceptedAt)) })}</Footnote>
      )}
    </Screen>
  );
}
