import { countDoses, setRegimen } from '@asthma-diary/client/medicines/saveMedicine';
import { describeRegimen } from '@asthma-diary/core/medicines/describe';
import { isAnswered } from '@asthma-diary/core/medicines/occurrences';
import type { Regimen } from '@asthma-diary/core/medicines/schedule';
import type { MedicineStatus } from '@asthma-diary/core/medicines/status';
import { router, useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { goBack } from '@/ui/navigation';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useAction, useConfirmDeletion } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { AsNeededButtons } from '../doses/AsNeededButtons';
import { DoseCards } from '../doses/DoseCards';
import { DoseLog } from '../doses/DoseLog';
import { PhotoRow } from '../photos/PhotoRow';
import { MedicineReminderSwitch } from '../reminders/MedicineReminderSwitch';
import { StockSection } from '../stock/StockSection';
import { formIcons } from './formIcons';
import { useMedicine } from './useMedicines';

function Rivals({ status: { medicine, regimen, rivals } }: { status: MedicineStatus }) {
  const wording = useWording();
  const { t } = wording;
  const { store } = useDiary();
  const keep = useAction((chosen: Regimen) => setRegimen(store, medicine, chosen));
  return (
    <Notice icon={GitCompare} title={t('medicines.rival.title')} body={t('medicines.rival.body')}>
      <RowGroup>
        {[regimen, ...rivals].map((version) => (
          <Row
            key={JSON.stringify(version)}
            title={describeRegimen(version, medicine.form, wording)}
            detail={version === regimen ? t('medicines.rival.applied') : undefined}
            trailing={
              <Button
                compact
                look="tinted"
                label={t('medicines.rival.keep')}
                onPress={() => keep.run(version)}
              />
            }
          />
        ))}
      </RowGroup>
    </Notice>
  );
}

function Ending({ status: { medicine, regimen } }: { status: MedicineStatus }) {
  const { t } = useWording();
  const { store } = useDiary();
  const confirmDeletion = useConfirmDeletion();
  const { id, name } = medicine;
  const toggle = useAction(async () => {
    const question = {
      title: t('medicines.stopTitle', { name }),
      body: t('medicines.stopBody'),
      confirmLabel: t('medicines.stop'),
      cancelLabel: t('common.cancel'),
    };
    if (regimen.stopped || (await confirm(question)))
      await setRegimen(store, medicine, { ...regimen, stopped: !regimen.stopped || undefined });
  });
  const remove = useAction(async () => {
    if (
      !(await confirmDeletion(
        t('medicines.deleteTitle', { name }),
        t('medicines.deleteBody', { count: await countDoses(store, id) }),
      ))
    )
      return;
    await store.remove([id]);
    goBack();
  });
  return (
    <RowGroup>
      <Row
        icon={regimen.stopped ? CirclePlay : CirclePause}
        title={t(regimen.stopped ? 'medicines.resume' : 'medicines.stop')}
        onPress={toggle.run}
      />
      <Row icon={Trash} color="redText" title={t('common.delete')} onPress={remove.run} />
    </RowGroup>
  );
}

function Details({ status }: { status: MedicineStatus }) {
  const wording = useWording();
  const { t } = wording;
  const { medicine, regimen, doses, next, archived, rivals } = status;
  // The next one is offered only when today has none left to answer, so that it can be taken early.
  const early = next && doses.every(isAnswered) ? [next] : [];
  return (
    <>
      {rivals.length > 0 && <Rivals status={status} />}
      <RowGroup>
        <Row
          icon={formIcons[medicine.form]}
          title={describeRegimen(regimen, medicine.form, wording)}
          detail={medicine.substance}
          onPress={() => router.navigate({ pathname: '/medicine/edit', params: { id: medicine.id } })}
        />
        {!archived && regimen.slots.length > 0 && (
          <MedicineReminderSwitch medicine={medicine} title={t('reminders.remindMe')} />
        )}
        <PhotoRow medicine={medicine} />
      </RowGroup>
      {!archived && regimen.asNeeded && (
        <AsNeededButtons medicine={medicine} amount={regimen.asNeeded} reliever={regimen.reliever} />
      )}
      {doses.length > 0 && (
        <Section title={t('medicines.today')}>
          <DoseCards doses={doses.map((occurrence) => ({ ...status, occurrence }))} />
        </Section>
      )}
      {early.length > 0 && (
        <Section title={t('medicines.nextDose')}>
          <DoseCards doses={early.map((occurrence) => ({ ...status, occurrence }))} />
        </Section>
      )}
      {!archived && <StockSection status={status} />}
      <DoseLog status={status} />
      <Ending status={status} />
    </>
  );
}

export function MedicineScreen() {
  const { t } = useWording();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useMedicine(id);
  const edit = (
    <Button
      compact
      look="plain"
      label={t('common.edit')}
      onPress={() => router.navigate({ pathname: '/medicine/edit', params: { id } })}
    />
  );
  return (
    <Screen
      title={query.data?.medicine.name ?? t('common.tabs.medicines')}
      subtitle={query.data?.medicine.strength}
      action={query.data && edit}
    >
      <Loaded query={query}>
        {(status) =>
          status ? <Details status={status} /> : <EmptyState icon={CircleSlash} title={t('medicines.gone')} />
        }
      </Loaded>
    </Screen>
  );
}
