import { useForm } from 'react-hook-form';
import { FormScreen } from '@/ui/form/FormScreen';
import { Footnote } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { AllergensField } from './AllergensField';
import { useChangePerson } from './useChangePerson';

export function AllergensScreen() {
  const { t } = useWording();
  const form = useForm({ defaultValues: { allergens: useDiary().person.allergens ?? [] } });
  return (
    <FormScreen title={t('pollen.follow.title')} form={form} onSave={useChangePerson()}>
      <Footnote>{t('pollen.follow.body')}</Footnote>
      <AllergensField />
    </FormScreen>
  );
}
