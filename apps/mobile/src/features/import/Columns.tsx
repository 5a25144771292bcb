import { readingTypes } from '@asthma-diary/core/readings/measures';
import { symptomScales } from '@asthma-diary/core/symptoms/symptoms';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { quoted } from '@asthma-diary/exchange/import/outcome';
import type { Column as TableColumn } from '@asthma-diary/exchange/import/table/columns';
import { type Meaning, offeredRoles, type Role } from '@asthma-diary/exchange/import/table/headings';
import { isQuantity, unitsOf } from '@asthma-diary/exchange/import/values';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Option, Segmented } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Column, Footnote, Section } from '@/ui/layout';
import { RowContent, RowGroup, rowStyles } from '@/ui/Row';
import { Touchable } from '@/ui/Touchable';
import { space } from '@/ui/theme';
import { useWording } from '@/ui/wording';

const isAmong = <T extends Role>(roles: readonly T[], role: Role): role is T =>
  roles.some((each) => each === role);

function nameOf(role: Role, { t }: Wording): string {
  if (isAmong(readingTypes, role)) return t(`readings.type.${role}`);
  return t(isAmong(symptomScales, role) ? `symptoms.scale.${role}` : `exchange.role.${role}`);
}

function describeMeaning({ role, unit, part, reliever }: Meaning, wording: Wording): string {
  const { t } = wording;
  if (!isQuantity(role)) return nameOf(role, wording);
  const details = [
    role !== 'puffs' && unit,
    part && t(`common.precision.${part}`),
    reliever && t(`readings.reliever.${reliever}`),
  ];
  return [nameOf(role, wording), ...details].filter(Boolean).join(' · ');
}

function MeaningFields({ meaning, onChange }: { meaning: Meaning; onChange(meaning: Meaning): void }) {
  const wording = useWording();
  const { t } = wording;
  const { role, unit, part, reliever } = meaning;
  const units = isQuantity(role) ? unitsOf(role) : [];
  const unstated = { value: undefined, label: t('exchange.import.notStated') };

  function choice<Key extends keyof Meaning>(key: Key, label: string, options: Option<Meaning[Key]>[]) {
    // Another measure has other units.
    const kept = { role, unit: key === 'role' ? undefined : unit, part, reliever };
    return (
      <Field label={label}>
        <Segmented
          label={label}
          options={options}
          value={meaning[key]}
          onChange={(value) => onChange({ ...kept, [key]: value })}
        />
      </Field>
    );
  }

  return (
    <Column gap="l" style={styles.fields}>
      {choice(
        'role',
        t('exchange.import.columnRole'),
        offeredRoles.map((value) => ({ value, label: nameOf(value, wording) })),
      )}
      {units.length > 1 &&
        choice(
          'unit',
          t('exchange.role.unit'),
          units.map((value) => ({ value, label: value })),
        )}
      {(isQuantity(role) || isAmong(symptomScales, role)) &&
        choice('part', t('exchange.import.timeOfDay'), [
          unstated,
          { value: 'morning', label: t('common.precision.morning') },
          { value: 'evening', label: t('common.precision.evening') },
        ])}
      {(role === 'pef' || role === 'fev1') &&
        choice('reliever', t('readings.relieverTiming'), [
          unstated,
          { value: 'before', label: t('readings.beforeShort') },
          { value: 'after', label: t('readings.afterShort') },
        ])}
    </Column>
  );
}

interface Props {
  columns: TableColumn[];
  onChange(name: string, meaning: Meaning): void;
}

/** How each column is read. Empty ones are left out. */
export function Columns({ columns, onChange }: Props) {
  const wording = useWording();
  const { t } = wording;
  const [opened, setOpened] = useState<string>();
  const filled = columns.filter(({ samples }) => samples.length > 0);
  if (filled.length === 0) return null;
  return (
    <Section title={t('exchange.import.columns')}>
      <Footnote>{t('exchange.import.columnsHint')}</Footnote>
      <RowGroup>
        {filled.map((column) => {
          const { name, samples } = column;
          const isOpen = opened === name;
          return (
            <View key={name}>
              <Touchable
                aria-expanded={isOpen}
                style={rowStyles.row}
                onPress={() => setOpened(isOpen ? undefined : name)}
              >
                <RowContent
                  title={quoted(name)}
                  value={describeMeaning(column, wording)}
                  detail={quoted(samples.slice(0, 3).join(' · '))}
                />
                <Icon shape={isOpen ? ChevronUp : ChevronDown} size={18} />
              </Touchable>
              {isOpen && <MeaningFields meaning={column} onChange={(meaning) => onChange(name, meaning)} />}
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.l, paddingTop: 0 } });
