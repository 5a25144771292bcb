import type { Allergen } from '@asthma-diary/core/pollen/scale';
import { useForm } from 'react-hook-form';
import { useWording } from '@/ui/wording';
import { StepFrame, type StepProps } from '../welcome/onboardingSteps';
import { AllergensField } from './AllergensField';
import { PlaceFields, placeOf, usePlaceForm } from './PlaceFields';

export function PlaceStep(props: StepProps) {
  const { t } = useWording();
  return (
    <StepFrame
      {...props}
      title={t('pollen.place.title')}
      body={t('pollen.place.body')}
      form={usePlaceForm()}
      answerOf={async (values) => ({ pollenPlace: await placeOf(values) })}
    >
      <PlaceFields optional />
    </StepFrame>
  );
}

export function AllergensStep(props: StepProps) {
  const { t } = useWording();
  const form = useForm({ defaultValues: { allergens: [] as Allergen[] } });
  return (
    <StepFrame
      {...props}
      title={t('pollen.mine')}
      body={t('pollen.follow.body')}
      form={form}
      answerOf={(values) => values}
    >
      <AllergensField />
    </StepFrame>
  );
}
