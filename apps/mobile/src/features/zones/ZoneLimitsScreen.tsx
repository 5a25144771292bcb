import { DEFAULT_LIMITS } from '@asthma-diary/core/readings/zones';
import { dateOf } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Footnote } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { CurrentZones } from './CurrentZones';
import { useZones } from './useZones';

const openForm = (params: { id?: string } = {}) => router.navigate({ pathname: '/zone-limits/edit', params });

export function ZoneLimitsScreen() {
  const { t, format } = useWording();
  const summary = ({ green, yellow }: typeof DEFAULT_LIMITS) =>
    t('settings.limits.summary', { green: format.percent(green), yellow: format.percent(yellow) });
  return (
    <Screen title={t('settings.limits.title')}>
      <Footnote>{t('settings.limits.explain')}</Footnote>
      <Loaded query={useZones()}>
        {(history) => (
          <>
            <RowGroup>
              {[...history.limits].reverse().map((limits) => (
                <Row
                  key={limits.id}
                  title={summary(limits)}
                  detail={t('settings.since', { date: format.date(dateOf(limits)) })}
                  onPress={() => openForm({ id: limits.id })}
                />
              ))}
              <Row
                title={summary(DEFAULT_LIMITS)}
                detail={t(history.limits.length > 0 ? 'settings.limits.before' : 'settings.limits.usual')}
              />
            </RowGroup>
            <Button look="tinted" icon={Plus} label={t('settings.limits.add')} onPress={openForm} />
            <CurrentZones history={history} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
