import { type Blow, bestValues, blownTypes, blowsDisagree } from '@asthma-diary/core/spirometry/blows';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Icon } from '@/ui/Icon';
import { Card, Column, Footnote, Inline } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';

/** The values that will be kept, then every blow. No zone: one blow of an unfinished set must not alarm. */
export function BlowList({ blows }: { blows: Blow[] }) {
  const { t, format } = useWording();
  const best = bestValues(blows);
  const valuesOf = (blow: Blow) =>
    blownTypes
      .flatMap((type) => (blow[type] === undefined ? [] : format.measurement(type, blow[type])))
      .join(' · ');
  return (
    <>
      {best.length > 0 && (
        <Card role="region" aria-label={t('devices.best')}>
          <Inline wrap gap="xl">
            {best.map(({ type, value }) => (
              <Column key={type} gap="xs">
                <Footnote>{t(`devices.bestOf.${type}`)}</Footnote>
                <Text variant="title">
                  {format.value(type, value)} <Text color="muted">{format.unitOf(type).symbol}</Text>
                </Text>
              </Column>
            ))}
          </Inline>
          {blowsDisagree(blows) && <Footnote>{t('devices.disagree')}</Footnote>}
        </Card>
      )}
      <RowGroup>
        {blows.map((blow, index) => (
          <Row
            key={index}
            leading={
              <Icon shape={blow.fault ? CircleX : CircleCheck} color={blow.fault ? 'muted' : 'accent'} />
            }
            title={t('readings.blow', { number: index + 1 })}
            value={blow.fault ? t('devices.notCounted') : valuesOf(blow)}
            detail={blow.fault && t(`devices.fault.${blow.fault}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
