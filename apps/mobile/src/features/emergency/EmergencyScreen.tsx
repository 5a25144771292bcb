/** Needs no account, no network and no open diary. */
import { emergencyNumberIn } from '@asthma-diary/core/emergency/numbers';
import { useCalendars } from 'expo-localization';
import Phone from 'lucide-react-native/icons/phone';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Card, Column, Footnote, Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';

const steps = ['sit', 'reliever', 'breathe'] as const;
const signs = ['noRelief', 'speech', 'blue', 'exhausted', 'doubt'] as const;

export function EmergencyScreen() {
  const { t } = useWording();
  const { colors } = useTheme();
  const number = emergencyNumberIn(useCalendars()[0].timeZone);
  const call = () =>
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('emergency.cannotCall', { number }) }),
    );

  return (
    <Screen
      title={t('emergency.title')}
      footer={<Button look="emergency" icon={Phone} label={t('emergency.call', { number })} onPress={call} />}
    >
      <Text strong>{t('emergency.followPlan')}</Text>
      <Card role="list" gap="l">
        {steps.map((step, index) => (
          <Inline key={step} role="listitem" gap="m" style={styles.item}>
            <Text variant="section" color="accent" style={styles.marker}>
              {index + 1}
            </Text>
            <Text variant="section">{t(`emergency.steps.${step}`)}</Text>
          </Inline>
        ))}
      </Card>
      <Card style={{ backgroundColor: colors.redBand }}>
        <Text variant="section" color="redText" heading={2}>
          {t('emergency.callWhen', { number })}
        </Text>
        <Column role="list" gap="s">
          {signs.map((sign) => (
            <Inline key={sign} role="listitem" gap="m" style={styles.item}>
              <Text color="redText" aria-hidden style={styles.marker}>
                •
              </Text>
              <Text>{t(`emergency.signs.${sign}`)}</Text>
            </Inline>
          ))}
        </Column>
      </Card>
      <Footnote>{t('emergency.afterwards')}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  marker: { flexShrink: 0 },
});
