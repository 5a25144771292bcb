import { HIGHER_BEST_DAYS, suggestHigherBest } from '@asthma-diary/core/readings/higherBest';
import { lastDays } from '@asthma-diary/core/time/dates';
import { dateOf } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Button } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { Loaded } from '@/ui/Loaded';
import { Footnote } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { useDiaryQuery } from '../diary/useDiary';
import { CurrentZones } from './CurrentZones';
import { useZones } from './useZones';

const openForm = (params: { id?: string; value?: number } = {}) =>
  router.navigate({ pathname: '/personal-best/edit', params });

function HigherBest({ best }: { best: number }) {
  const { t, format } = useWording();
  const range = lastDays(HIGHER_BEST_DAYS, useToday());
  const recent = useDiaryQuery(['readings', range], ({ store, personId }) =>
    store.list('reading', { personId, range }),
  );
  const higher = suggestHigherBest(recent.data ?? [], best);
  if (higher === undefined) return null;
  const value = format.measurement('pef', higher);
  return (
    <Notice
      icon={TrendingUp}
      title={t('settings.best.suggestion', { value })}
      body={t('settings.best.suggestionBody')}
    >
      <Button
        look="surface"
        label={t('settings.best.useSuggestion', { value })}
        onPress={() => openForm({ value: higher })}
      />
    </Notice>
  );
}

export function PersonalBestScreen() {
  const { t, format } = useWording();
  return (
    <Screen title={t('readings.personalBest')}>
      <Footnote>{t('settings.best.explain')}</Footnote>
      <Loaded query={useZones()}>
        {(history) => {
          const [first] = history.bests;
          const current = history.bests.at(-1);
          return (
            <>
              {current && <HigherBest best={current.value} />}
              <RowGroup>
                {[...history.bests].reverse().map((best) => (
                  <Row
                    key={best.id}
                    title={format.measurement('pef', best.value)}
                    value={t('settings.since', { date: format.date(dateOf(best)) })}
                    detail={best === first ? t('settings.best.firstApplies') : undefined}
                    onPress={() => openForm({ id: best.id })}
                  />
                ))}
              </RowGroup>
              <Button
                look={current ? 'tinted' : 'primary'}
                icon={Plus}
                label={t(current ? 'settings.best.addNew' : 'settings.best.add')}
                onPress={openForm}
              />
              <CurrentZones history={history} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
