import { plainUnit, typedNumber } from '@asthma-diary/core/readings/typedValue';
import { LIMIT_PERCENT, limitsAt, personalBestAt, type ZoneHistory } from '@asthma-diary/core/readings/zones';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { dateOf } from '@asthma-diary/core/time/moment';
import { effectiveFrom } from '@asthma-diary/core/time/typedMoment';
import { useForm } from 'react-hook-form';
import { useToday } from '@/ui/clock';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormDate, FormNumber } from '@/ui/form/fields';
import { Loaded } from '@/ui/Loaded';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { useZones } from './useZones';

const PERCENT = plainUnit('%');
const percentOf = (typed: string) => typedNumber(typed, PERCENT) ?? Number.NaN;

function ZoneLimitsForm({ limits, history }: { limits?: DiaryRecord<'zoneLimits'>; history: ZoneHistory }) {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const today = useToday();
  const start = limits ?? limitsAt(history.limits, store.now());
  const form = useForm({
    defaultValues: {
      green: String(start.green),
      yellow: String(start.yellow),
      from: limits ? dateOf(limits) : today,
    },
  });
  const typed = form.watch();
  const best = personalBestAt(history.bests, store.now())?.value;

  const limitField = (zone: 'green' | 'yellow') => {
    const litres = Math.ceil(((best ?? Number.NaN) * percentOf(typed[zone])) / 100);
    const hint = litres
      ? t('settings.limits.equals', { value: format.measurement('pef', litres) })
      : undefined;
    return { name: zone, label: t(`settings.limits.${zone}`), range: LIMIT_PERCENT, unit: PERCENT, hint };
  };

  return (
    <FormScreen
      title={t(limits ? 'settings.limits.correct' : 'settings.limits.add')}
      form={form}
      onSave={({ green, yellow, from }) =>
        store.save([
          {
            kind: 'zoneLimits',
            id: limits?.id ?? store.newId(),
            personId,
            ...effectiveFrom(from, limits, store.now()),
            green: percentOf(green),
            yellow: percentOf(yellow),
          },
        ])
      }
      deletion={
        limits && {
          title: t('settings.limits.delete'),
          body: t('settings.deleteVersionBody'),
          remove: () => store.remove([limits.id]),
        }
      }
    >
      <FormNumber {...limitField('green')} autoFocus />
      <FormNumber
        {...limitField('yellow')}
        check={(yellow) =>
          percentOf(yellow) >= percentOf(form.getValues('green')) ? t('settings.limits.order') : undefined
        }
      />
      <FormDate name="from" label={t('settings.appliesFrom')} notInFuture />
    </FormScreen>
  );
}

export function ZoneLimitsEditor() {
  const zones = useZones();
  return (
    <RecordEditor kind="zoneLimits">
      {(limits) => (
        <Loaded query={zones}>{(history) => <ZoneLimitsForm limits={limits} history={history} />}</Loaded>
      )}
    </RecordEditor>
  );
}
