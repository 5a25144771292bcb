import { useFormState } from 'react-hook-form';
import { Fold, type FoldProps } from '../Fold';

/** Opens by itself once one of its `fields` has an error. Only this part watches them, so Save redraws no more. */
export function FormFold({ fields, heldOpen, ...fold }: FoldProps & { fields: readonly string[] }) {
  const { errors } = useFormState();
  return <Fold {...fold} heldOpen={heldOpen || fields.some((name) => errors[name])} />;
}
