import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { findByName } from '@asthma-diary/core/people/family';
import { isChildOn } from '@asthma-diary/core/people/person';
import { rangeOf } from '@asthma-diary/core/readings/measures';
import { typedNumber } from '@asthma-diary/core/readings/typedValue';
import { MAX_NAME_LENGTH } from '@asthma-diary/core/records/fields';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '@/ui/clock';
import { FieldRefusal, FormScreen } from '@/ui/form/FormScreen';
import { FormNumber, FormText } from '@/ui/form/fields';
import { Footnote } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { PersonFields, personOf, personValuesOf } from './personFields';
import { openPerson } from './usePeople';

const defaultValues = { ...personValuesOf({}), best: '', firstName: '' };

export function AddPersonForm() {
  const { t, format } = useWording();
  const { store, person } = useDiary();
  const today = useToday();
  const [unnamed] = useState(person.name ? undefined : person);
  const form = useForm({ defaultValues });
  const [birthDate, symptomsOnly] = form.watch(['birthDate', 'symptomsOnly']);
  const unit = format.unitOf('pef');

  async function save({ best, firstName, ...values }: typeof defaultValues) {
    if (unnamed) {
      const named = { ...unnamed, name: firstName.trim() };
      if (findByName([named], values.name)) throw new FieldRefusal('name', t('family.nameTaken'));
      await store.save([named]);
    }
    // A family mostly lives in one place.
    const added = { ...personOf(values), addedAt: store.now(), pollenPlace: person.pollenPlace };
    openPerson(await beginDiary(store, added, symptomsOnly ? undefined : typedNumber(best, unit)));
  }

  return (
    <FormScreen title={t('family.add')} form={form} onSave={save} onDone={() => router.dismissTo('/')}>
      <Footnote>{t('family.addNote')}</Footnote>
      <PersonFields />
      {!symptomsOnly && (
        <FormNumber
          name="best"
          label={t('readings.personalBest')}
          range={rangeOf('pef', isChildOn({ birthDate: birthDate || undefined }, today))}
          unit={unit}
          optional
        />
      )}
      {unnamed && (
        <FormText
          name="firstName"
          label={t('family.firstName')}
          hint={t('family.firstNameHint')}
          maxLength={MAX_NAME_LENGTH}
          check={(name) => (name.trim() ? undefined : t('family.noName'))}
          autoCapitalize="words"
        />
      )}
    </FormScreen>
  );
}
