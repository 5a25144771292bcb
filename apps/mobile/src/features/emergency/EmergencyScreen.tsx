/** Needs no account, no network and no open diary. */

import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Card, Column, Footnote, Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { StoredPlanButton } from '../documents/StoredPlanButton';
import { PersonSwitcher } from '../family/PersonSwitcher';
import { EmergencyPlan } from '../plan/EmergencyPlan';
import { useCall, useEmergencyNumber } from './useCall';

const steps = ['sit', 'reliever', 'breathe'] as const;
const signs = ['noRelief', 'speech', 'blue', 'exhausted', 'doubt'] as const;

export function EmergencyScreen() {
  const { t } = useWording();
  const { colors } = useTheme();
  const number = useEmergencyNumber();
  const call = useCall();

  return (
    <Screen
      title={t('emergency.title')}
      footer={
        <Button
          look="emergency"
          icon={Phone}
          label={t('emergency.call', { number })}
          onPress={() => call(number)}
        />
      }
    >
      <PersonSwitcher />
      <EmergencyPlan />
      <StoredPlanButton />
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
