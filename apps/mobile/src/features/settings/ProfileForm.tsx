import { useForm } from 'react-hook-form';
import { FormScreen } from '@/ui/form/FormScreen';
import { Footnote } from '@/ui/layout';
import { useOwner } from '@/ui/owner';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { PersonFields, personOf, personValuesOf } from '../family/personFields';

export function ProfileForm() {
  const { t } = useWording();
  const { store, person } = useDiary();
  const form = useForm({ defaultValues: personValuesOf(person) });
  return (
    <FormScreen
      title={t('settings.profile.title')}
      form={form}
      onSave={(values) => store.save([{ ...person, ...personOf(values) }])}
    >
      <Footnote>{t(useOwner() ? 'family.profileNote' : 'settings.profile.note')}</Footnote>
      <PersonFields id={person.id} />
    </FormScreen>
  );
}
