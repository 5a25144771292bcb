import { MAX_QUESTIONS_LENGTH } from '@asthma-diary/core/people/person';
import { optionalText } from '@asthma-diary/core/records/fields';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormText } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

export function QuestionsForm() {
  const { t } = useWording();
  const { store, person } = useDiary();
  const form = useForm({ defaultValues: { questions: person.questions ?? '' } });
  return (
    <FormScreen
      title={t('report.questions')}
      form={form}
      onSave={({ questions }) => store.save([{ ...person, questions: optionalText(questions) }])}
    >
      <FormText
        name="questions"
        label={t('report.questions')}
        hint={t('report.questionsHint')}
        maxLength={MAX_QUESTIONS_LENGTH}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
