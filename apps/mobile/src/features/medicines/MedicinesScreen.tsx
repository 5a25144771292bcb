import {
  describeMedicine,
  describeRegimen,
  describeStock,
  describeWarning,
} from '@asthma-diary/core/medicines/describe';
import type { MedicineStatus } from '@asthma-diary/core/medicines/status';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Card, Footnote, Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { MedicinePicture, usePhotos } from '../photos/MedicinePicture';
import { openMedicine, useMedicines } from './useMedicines';

function MedicineRow({ status: { medicine, regimen, stock, archived, rivals } }: { status: MedicineStatus }) {
  const wording = useWording();
  const current = archived ? undefined : stock;
  const warning =
    rivals.length > 0
      ? wording.t('medicines.rival.title')
      : current && describeWarning(current, medicine.form, wording);
  return (
    <Row
      leading={<MedicinePicture medicine={medicine} size={48} />}
      title={describeMedicine(medicine)}
      onPress={() => openMedicine(medicine.id)}
      detail={
        <>
          <Footnote>{describeRegimen(regimen, medicine.form, wording)}</Footnote>
          {current && <Footnote>{describeStock(current, medicine.form, wording)}</Footnote>}
          {warning && (
            <Text variant="secondary" color="accent" strong>
              {current?.warning === 'fewDays' && rivals.length === 0 ? wording.t('stock.low') : warning}
            </Text>
          )}
        </>
      }
    />
  );
}

const Rows = ({ medicines }: { medicines: MedicineStatus[] }) => (
  <RowGroup>
    {medicines.map((status) => (
      <MedicineRow key={status.medicine.id} status={status} />
    ))}
  </RowGroup>
);

export function MedicinesScreen() {
  const { t } = useWording();
  const hasPhotos = Boolean(usePhotos()?.size);
  const add = (
    <Button icon={Plus} label={t('medicines.add')} onPress={() => router.navigate('/medicine/add')} />
  );
  return (
    <Screen
      top
      title={t('common.tabs.medicines')}
      action={
        <Button
          compact
          look="plain"
          icon={Bell}
          label={t('reminders.title')}
          onPress={() => router.navigate('/reminders')}
        />
      }
    >
      <Loaded query={useMedicines()}>
        {(medicines) => {
          const [current, archived] = [
            medicines.filter((status) => !status.archived),
            medicines.filter((status) => status.archived),
          ];
          return (
            <>
              {current.length > 0 ? (
                <>
                  <Rows medicines={current} />
                  {add}
                  {hasPhotos && (
                    <Button
                      look="plain"
                      icon={LayoutGrid}
                      label={t('packs.photo.all')}
                      onPress={() => router.navigate('/medicine/photos')}
                    />
                  )}
                </>
              ) : (
                <Card>
                  <EmptyState icon={Pill} title={t('medicines.empty')} body={t('medicines.emptyBody')}>
                    {add}
                  </EmptyState>
                </Card>
              )}
              {archived.length > 0 && (
                <Section title={t('medicines.archive')}>
                  <Rows medicines={archived} />
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
