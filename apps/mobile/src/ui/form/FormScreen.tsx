/** Every form: Save stays above the keyboard, saves once, says when it failed, and input is never dropped unasked. */

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { type FieldValues, FormProvider, type Path, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button, type ButtonLook } from '../Button';
import { confirm } from '../confirm';
import { ErrorText } from '../Field';
import { Column } from '../layout';
import { goBack } from '../navigation';
import { useOwner } from '../owner';
import { Screen, type ScreenProps } from '../Screen';
import { useAction, useConfirmDeletion } from '../useAction';
import { useWording } from '../wording';

/** Throw it from `onSave` to refuse the form as a whole, with this message above the button. */
export class Refusal extends Error {}

/** The same, with the message beside a field. */
export class FieldRefusal extends Refusal {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** Lets the keyboard's return key save. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** Leaves by another way than Save, without the question about unsaved input. */
export const LeaveContext = createContext((go: () => void) => go());

interface Props<Values extends FieldValues> extends Omit<ScreenProps, 'list'> {
  form: UseFormReturn<Values>;
  onSave(values: Values): Promise<unknown>;
  saveLabel?: string;
  saveLook?: ButtonLook;
  /** What is typed here is not worth a question on leaving: a password, say. */
  disposable?: boolean;
  /** Where to go once saved or deleted. Back, unless given. */
  onDone?(): void;
  /** Adds Delete, after this question. */
  deletion?: { title: string; body: string; remove(): Promise<unknown> };
  children: ReactNode;
}

function useDiscardQuestion(isDirty: boolean) {
  const { t } = useWording();
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    const agreed = await confirm({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}

function FormError<Values extends FieldValues>({ form }: { form: UseFormReturn<Values> }) {
  return <ErrorText message={useFormState({ control: form.control }).errors.root?.message} />;
}

export function FormScreen<Values extends FieldValues>(props: Props<Values>) {
  const {
    form,
    onSave,
    saveLabel,
    saveLook,
    disposable,
    onDone = goBack,
    deletion,
    footer,
    children,
    ...screen
  } = props;
  const { t } = useWording();
  const owner = useOwner();
  const confirmDeletion = useConfirmDeletion();
  const { isDirty } = form.formState;
  const saving = useRef(false);
  // Leaving waits for the render that lifts the question, or the navigator would still refuse.
  const [exit, setExit] = useState<() => void>();
  const leave = useCallback((go: () => void) => setExit(() => go), []);
  useDiscardQuestion(isDirty && !disposable && !exit);
  useEffect(() => exit?.(), [exit]);

  const submit = form.handleSubmit(async (values) => {
    if (saving.current) return;
    saving.current = true;
    try {
      await onSave(values);
      leave(onDone);
    } catch (error) {
      saving.current = false;
      const place = error instanceof FieldRefusal ? (error.field as Path<Values>) : 'root';
      form.setError(place, { message: error instanceof Refusal ? error.message : t('common.notSaved') });
    }
  });

  // A value that never changes, so that saving does not draw every field again.
  const latestSubmit = useRef(submit);
  useEffect(() => {
    latestSubmit.current = submit;
  });
  const submitFromField = useCallback(() => void latestSubmit.current(), []);

  const remove = useAction(async () => {
    if (!deletion || !(await confirmDeletion(deletion.title, deletion.body))) return;
    await deletion.remove();
    leave(onDone);
  });

  return (
    <Screen
      {...screen}
      footer={
        <>
          <FormError form={form} />
          <Button
            look={saveLook}
            label={saveLabel ?? (owner ? t('family.saveFor', { name: owner.name }) : t('common.save'))}
            onPress={submit}
          />
          {footer}
        </>
      }
    >
      <FormProvider {...form}>
        <SubmitContext value={submitFromField}>
          <LeaveContext value={leave}>
            <Column gap="l">{children}</Column>
          </LeaveContext>
        </SubmitContext>
      </FormProvider>
      {deletion && <Button look="destructive" icon={Trash} label={t('common.delete')} onPress={remove.run} />}
    </Screen>
  );
}
