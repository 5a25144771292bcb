/** Fields that keep their value in the surrounding `FormScreen`. A `check` returns an error message, or nothing. */

import type { DisplayUnit, ValueRange } from '@asthma-diary/core/readings/measures';
import { describeValueProblem, readTypedValue } from '@asthma-diary/core/readings/typedValue';
import { MAX_NOTE_LENGTH } from '@asthma-diary/core/records/fields';
import { clockTimeSchema, localDateSchema } from '@asthma-diary/core/time/moment';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { type Option, Segmented } from '../choices';
import { useToday } from '../clock';
import { DateTimeInput } from '../DateTimeInput';
import { Field, type FieldProps } from '../Field';
import { Inline } from '../layout';
import { TextField, type TextFieldProps } from '../TextField';
import { useWording } from '../wording';
import { SubmitContext } from './FormScreen';

interface Bound {
  name: string;
  check?(typed: string): string | undefined;
}

export function FormText({ name, check, maxLength, ...props }: Bound & TextFieldProps) {
  const { t } = useWording();
  const submit = useContext(SubmitContext);
  // Too long a text is refused rather than cut, so that nothing pasted is lost unseen.
  const validate = (typed: string) =>
    maxLength && typed.length > maxLength ? t('common.problem.tooLong', { max: maxLength }) : check?.(typed);
  const { field, fieldState } = useController({ name, rules: { validate } });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={props.multiline ? undefined : submit}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface FormNumberProps extends Bound, Omit<TextFieldProps, 'unit'> {
  range: ValueRange;
  unit: DisplayUnit;
  optional?: boolean;
}

/** Holds what was typed. Once the form is valid, `typedNumber` gives the value. */
export function FormNumber({ range, unit, optional, check, ...props }: FormNumberProps) {
  const wording = useWording();
  function checkNumber(typed: string) {
    const read = readTypedValue(typed, range, unit);
    if (!read.problem) return check?.(typed);
    return read.problem === 'empty' && optional ? undefined : describeValueProblem(read, unit, wording);
  }
  return (
    <FormText
      inputMode={unit.decimals > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      unit={unit.symbol || undefined}
      check={checkNumber}
      {...props}
    />
  );
}

export function FormNote() {
  const { t } = useWording();
  return <FormText name="note" label={t('common.note')} multiline maxLength={MAX_NOTE_LENGTH} />;
}

export function FormDate({
  name,
  check,
  optional,
  notInFuture,
  ...props
}: Bound & FieldProps & { optional?: boolean; notInFuture?: boolean }) {
  const { t } = useWording();
  const today = useToday();
  function validate(typed: string) {
    if (!typed && optional) return undefined;
    if (notInFuture && typed > today) return t('common.problem.futureDate');
    return localDateSchema.safeParse(typed).success && typed >= '1900'
      ? check?.(typed)
      : t('common.problem.date');
  }
  const { field, fieldState } = useController({ name, rules: { validate } });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Inline gap="xs">
        <View style={styles.fill}>
          <DateTimeInput
            mode="date"
            label={props.label}
            value={field.value}
            onChange={field.onChange}
            invalid={fieldState.invalid}
          />
        </View>
        {optional && field.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear', { label: props.label })}
            onPress={() => field.onChange('')}
          />
        )}
      </Inline>
    </Field>
  );
}

export function FormTime({ name, check, ...props }: Bound & FieldProps) {
  const { t } = useWording();
  const validate = (typed: string) =>
    clockTimeSchema.safeParse(typed).success ? check?.(typed) : t('common.problem.time');
  const { field, fieldState } = useController({ name, rules: { validate } });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <DateTimeInput
        mode="time"
        label={props.label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

interface FormChoiceProps<Value> extends FieldProps {
  name: string;
  options: Option<Value>[];
  /** Unanswered is `null`, since the form cannot hold `undefined`. */
  optional?: boolean;
  onChosen?(value: Value): void;
}

export function FormChoice<Value>({ name, options, optional, onChosen, ...props }: FormChoiceProps<Value>) {
  const { field } = useController({ name });
  return (
    <Field {...props}>
      <Segmented
        label={props.label}
        options={options}
        value={field.value}
        onChange={(value) => {
          onChosen?.(value);
          field.onChange(value);
        }}
        onClear={optional ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
