import { HEIGHT_CM, HEIGHT_UNIT } from '@asthma-diary/core/people/person';
import { typedNumber } from '@asthma-diary/core/readings/typedValue';
import { MAX_NAME_LENGTH, optionalText } from '@asthma-diary/core/records/fields';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormDate, FormNumber, FormText } from '@/ui/form/fields';
import { Footnote } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

export function ProfileForm() {
  const { t } = useWording();
  const { store, person } = useDiary();
  const form = useForm({
    defaultValues: {
      name: person.name ?? '',
      birthDate: person.birthDate ?? '',
      height: String(person.heightCm ?? ''),
    },
  });
  return (
    <FormScreen
      title={t('settings.profile.title')}
      form={form}
      onSave={({ name, birthDate, height }) =>
        store.save([
          {
            ...person,
            name: optionalText(name),
            birthDate: optionalText(birthDate),
            heightCm: typedNumber(height, HEIGHT_UNIT),
          },
        ])
      }
    >
      <Footnote>{t('settings.profile.note')}</Footnote>
      <FormText
        name="name"
        label={t('settings.profile.name')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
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
    </FormScreen>
  );
}
