import { loadZones } from '@asthma-diary/client/diary/entries';
import { loadPlans, savePlan } from '@asthma-diary/client/plan/plans';
import type { ActionPlan } from '@asthma-diary/core/plan/actionPlan';
import { zoneScaleAt, zones } from '@asthma-diary/core/readings/zones';
import { dateOf } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GitCompare from 'lucide-react-native/icons/git-compare';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Card, Footnote } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { useEmergencyNumber } from '../emergency/useCall';
import { PdfButtons } from '../export/PdfButtons';
import { PlanCards } from './PlanCards';

const edit = () => router.navigate('/plan/edit');

export function PlanScreen() {
  const { t, format } = useWording();
  const { store, person, personId, isSample } = useDiary();
  const emergencyNumber = useEmergencyNumber();
  const keep = useAction((version: ActionPlan) => savePlan(store, personId, version));
  const query = useDiaryQuery(['plan'], async () => ({
    plans: await loadPlans(store, personId),
    scale: zoneScaleAt(await loadZones(store, personId), store.now()),
  }));
  const { plans: [plan, rival] = [], scale } = query.data ?? {};

  return (
    <Screen
      title={t('plan.title')}
      action={plan && <Button compact look="plain" label={t('common.edit')} onPress={edit} />}
      footer={
        plan &&
        !rival && (
          <PdfButtons
            fileName={t('plan.fileName')}
            busy={query.isFetching}
            make={({ makePlanPage }, options) =>
              makePlanPage({ person, plan, scale, emergencyNumber, isSample }, options)
            }
          />
        )
      }
    >
      {rival && <Notice icon={GitCompare} title={t('plan.conflict.title')} body={t('plan.conflict.body')} />}
      <Loaded query={query}>
        {({ plans }) =>
          plans.length === 0 ? (
            <Card>
              <EmptyState icon={ClipboardList} title={t('plan.empty')} body={t('plan.emptyBody')}>
                <Button label={t('plan.add')} onPress={edit} />
              </EmptyState>
            </Card>
          ) : (
            plans.map((version) => (
              <Fragment key={version.id}>
                <Footnote>{t('plan.entered', { date: format.date(dateOf(version)) })}</Footnote>
                <PlanCards plan={version} zones={zones} scale={scale} />
                {rival && (
                  <Button look="tinted" label={t('plan.conflict.keep')} onPress={() => keep.run(version)} />
                )}
              </Fragment>
            ))
          )
        }
      </Loaded>
      <RowGroup>
        <Row
          icon={SlidersHorizontal}
          title={t('settings.limits.title')}
          onPress={() => router.navigate('/zone-limits')}
        />
      </RowGroup>
    </Screen>
  );
}
