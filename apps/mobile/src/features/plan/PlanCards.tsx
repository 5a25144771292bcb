import type { ActionPlan } from '@asthma-diary/core/plan/actionPlan';
import { describeZoneSpans } from '@asthma-diary/core/plan/describe';
import type { Zone, ZoneScale } from '@asthma-diary/core/readings/zones';
import Phone from 'lucide-react-native/icons/phone';
import { Card, Footnote, Inline } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { ZoneMark } from '@/ui/ZoneMark';
import { useCall } from '../emergency/useCall';

export function PlanCards({
  plan,
  zones,
  scale,
}: {
  plan: ActionPlan;
  zones: readonly Zone[];
  scale?: ZoneScale;
}) {
  const wording = useWording();
  const { t } = wording;
  const { colors } = useTheme();
  const call = useCall();
  return (
    <>
      {zones.map((zone) => (
        <Card key={zone} gap="xs" style={{ backgroundColor: colors[`${zone}Band`] }}>
          <Inline>
            <ZoneMark zone={zone} />
            <Text strong color={`${zone}Text`} heading={2}>
              {t(`plan.steps.${zone}`)}
            </Text>
          </Inline>
          {scale && <Footnote>{describeZoneSpans(scale, wording)[zone]}</Footnote>}
          <Text>{plan[zone] ?? t('plan.noSteps')}</Text>
        </Card>
      ))}
      {plan.contacts.length > 0 && (
        <RowGroup>
          {plan.contacts.map(({ name, phone }) => (
            <Row
              key={name + phone}
              icon={Phone}
              title={name || phone}
              detail={name ? phone : undefined}
              onPress={() => call(phone)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
