import { findByName } from '@asthma-diary/core/people/family';
import { HEIGHT_CM, HEIGHT_UNIT, type Person } from '@asthma-diary/core/people/person';
import { typedNumber } from '@asthma-diary/core/readings/typedValue';
import { MAX_NAME_LENGTH, optionalText } from '@asthma-diary/core/records/fields';
import { Controller } from 'react-hook-form';
import { FormDate, FormNumber, FormText } from '@/ui/form/fields';
import { RowGroup } from '@/ui/Row';
import { CheckRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';
import { usePeople } from './usePeople';

export const personValuesOf = ({ name = '', birthDate = '', heightCm, symptomsOnly = false }: Person) => ({
  name,
  birthDate,
  height: String(heightCm ?? ''),
  symptomsOnly,
});

export const personOf = ({
  name,
  birthDate,
  height,
  symptomsOnly,
}: ReturnType<typeof personValuesOf>): Person => ({
  name: optionalText(name),
  birthDate: optionalText(birthDate),
  heightCm: typedNumber(height, HEIGHT_UNIT),
  symptomsOnly: symptomsOnly || undefined,
});

/** Beside others, a person needs a name of their own. A new person has no `id`. */
export function PersonFields({ id }: { id?: string }) {
  const { t } = useWording();
  const others = usePeople().people.filter((person) => person.id !== id);
  function checkName(name: string) {
    if (others.length > 0 && !name.trim()) return t('family.noName');
    return findByName(others, name) && t('family.nameTaken');
  }
  return (
    <>
      <FormText
        name="name"
        label={t('settings.profile.name')}
        maxLength={MAX_NAME_LENGTH}
        check={checkName}
        autoCapitalize="words"
        autoFocus={!id}
      />
      <FormDate
        name="birthDate"
        label={t('settings.profile.birthDate')}
        hint={t('settings.profile.birthDateHint')}
        notInFuture
        optional
      />
      <FormNumber
        name="height"
        label={t('settings.profile.height')}
        range={HEIGHT_CM}
        unit={HEIGHT_UNIT}
        optional
      />
      <Controller
        name="symptomsOnly"
        render={({ field }) => (
          <RowGroup>
            <CheckRow
              title={t('family.symptomsOnly')}
              detail={t('family.symptomsOnlyHint')}
              checked={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </>
  );
}
