import { weightUnits } from '@asthma-diary/core/readings/measures';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { describePlace, quoted } from '@asthma-diary/exchange/import/outcome';
import type { Choices, Question } from '@asthma-diary/exchange/import/table/readTables';
import { type Option, Segmented } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { Card } from '@/ui/layout';
import { useWording } from '@/ui/wording';

/** A column of names that has more is hardly one of people. */
const MAX_NAMES = 24;

function put(
  question: Question,
  wording: Wording,
): { label: string; hint?: string; options: Option<string>[] } {
  const { t, format } = wording;
  if (question.about === 'person') {
    const options = question.names.slice(0, MAX_NAMES).map((value) => ({ value, label: quoted(value) }));
    return { label: t('exchange.import.person'), options };
  }
  const label = t(`exchange.import.${question.about}`, { text: quoted(question.text) });
  if (question.about === 'weightUnit')
    return { label, options: weightUnits.map((value) => ({ value, label: value })) };
  return {
    label,
    hint: t('exchange.import.dateOrderHint', { place: describePlace(question.place, wording) }),
    options: question.meanings.map(([value, date]) => ({
      value,
      label: [t(`exchange.import.order.${value}`), date && format.date(date)].filter(Boolean).join('\n'),
    })),
  };
}

interface Props {
  questions: Question[];
  choices: Choices;
  onChange(choices: Choices): void;
}

export function Questions({ questions, choices, onChange }: Props) {
  const wording = useWording();
  return questions.map((question) => {
    const { label, hint, options } = put(question, wording);
    return (
      <Card key={question.about}>
        <Field label={label} hint={hint}>
          <Segmented
            label={label}
            options={options}
            value={choices[question.about]}
            onChange={(answer) => onChange({ ...choices, [question.about]: answer })}
          />
        </Field>
      </Card>
    );
  });
}
