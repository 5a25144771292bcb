import { type Moment, momentAt } from '@asthma-diary/core/time/moment';
import { momentProblem, type TypedMoment, typedMomentOf } from '@asthma-diary/core/time/typedMoment';
import { useController } from 'react-hook-form';
import { SideBySide } from '../Button';
import { useNow } from '../clock';
import { DateTimeInput } from '../DateTimeInput';
import { ErrorText, Field } from '../Field';
import { Column } from '../layout';
import { useWording } from '../wording';

/**
 * When an entry was made, in the form's field `when`. It stays `null` until it is changed, which means
 * now, or for an existing entry its own time. `resolveMoment` gives the result.
 */
export function FormMoment({ original, name = 'when' }: { original?: Moment; name?: string }) {
  const { t } = useWording();
  const now = useNow();
  function validate(typed: TypedMoment | null) {
    const problem = typed && momentProblem(typed, original, Date.now());
    return problem ? t(`common.problem.${problem}`) : undefined;
  }
  const { field, fieldState } = useController({ name, rules: { validate } });
  const typed: TypedMoment = field.value ?? typedMomentOf(original ?? momentAt(now));

  return (
    <Column gap="s">
      <SideBySide>
        {(['date', 'time'] as const).map((part) => (
          <Field key={part} label={t(`common.${part}`)}>
            <DateTimeInput
              mode={part}
              label={t(`common.${part}`)}
              value={typed[part]}
              onChange={(value) => field.onChange({ ...typed, [part]: value })}
              invalid={fieldState.invalid}
            />
          </Field>
        ))}
      </SideBySide>
      <ErrorText message={fieldState.error?.message} />
    </Column>
  );
}
