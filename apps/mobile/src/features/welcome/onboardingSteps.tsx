import { HEIGHT_CM, HEIGHT_UNIT, type Person } from '@asthma-diary/core/people/person';
import { rangeOf } from '@asthma-diary/core/readings/measures';
import { typedNumber } from '@asthma-diary/core/readings/typedValue';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useForm } from 'react-hook-form';
import { Button, SideBySide } from '@/ui/Button';
import { SubmitContext } from '@/ui/form/FormScreen';
import { FormNumber } from '@/ui/form/fields';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';

export type Answers = Person & { personalBest?: number };

export interface StepProps {
  position: { step: number; steps: number };
  onAnswer(answer: Answers): Promise<void>;
}

interface FrameProps<Values extends FieldValues> extends StepProps {
  title: string;
  body: string;
  form: UseFormReturn<Values>;
  answerOf(values: Values): Answers | Promise<Answers>;
  children: ReactNode;
}

export function StepFrame<Values extends FieldValues>(props: FrameProps<Values>) {
  const { position, onAnswer, title, body, form, answerOf, children } = props;
  const { t } = useWording();
  const submit = form.handleSubmit(async (values) => onAnswer(await answerOf(values)));
  return (
    <Screen
      top
      title={title}
      subtitle={t('welcome.onboarding.step', position)}
      footer={
        <SideBySide>
          <Button look="tinted" label={t('common.skip')} onPress={() => onAnswer({})} />
          <Button label={t('common.continue')} onPress={submit} />
        </SideBySide>
      }
    >
      <FormProvider {...form}>
        <SubmitContext value={submit}>
          <Column gap="xl">
            <Text color="muted">{body}</Text>
            {children}
          </Column>
        </SubmitContext>
      </FormProvider>
    </Screen>
  );
}

export function BestStep(props: StepProps) {
  const { t, format } = useWording();
  const form = useForm({ defaultValues: { best: '' } });
  const unit = format.unitOf('pef');
  return (
    <StepFrame
      {...props}
      title={t('welcome.onboarding.best.title')}
      body={t('welcome.onboarding.best.body')}
      form={form}
      answerOf={({ best }) => ({ personalBest: typedNumber(best, unit) })}
    >
      <FormNumber
        name="best"
        label={t('readings.personalBest')}
        range={rangeOf('pef', false)}
        unit={unit}
        optional
        hero
        autoFocus
      />
    </StepFrame>
  );
}

export function HeightStep(props: StepProps) {
  const { t } = useWording();
  const form = useForm({ defaultValues: { height: '' } });
  return (
    <StepFrame
      {...props}
      title={t('welcome.onboarding.height.title')}
      body={t('welcome.onboarding.height.body')}
      form={form}
      answerOf={({ height }) => ({ heightCm: typedNumber(height, HEIGHT_UNIT) })}
    >
      <FormNumber
        name="height"
        label={t('settings.profile.height')}
        range={HEIGHT_CM}
        unit={HEIGHT_UNIT}
        optional
        hero
        autoFocus
      />
    </StepFrame>
  );
}
