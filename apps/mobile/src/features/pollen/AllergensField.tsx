import { type Allergen, allergens, groups, isGroup, speciesOf } from '@asthma-diary/core/pollen/scale';
import { useController } from 'react-hook-form';
import { Chips } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { useWording } from '@/ui/wording';

/** Holds its value in the surrounding form's `allergens`. */
export function AllergensField() {
  const { t } = useWording();
  const { field } = useController<{ allergens: Allergen[] }, 'allergens'>({ name: 'allergens' });
  return groups.map((group) => {
    const own: Allergen[] = [group, ...speciesOf[group]];
    const label = t(`pollen.allergen.${group}`);
    return (
      <Field key={group} label={label}>
        <Chips
          label={label}
          options={own.map((value) => ({
            value,
            label: t(isGroup(value) ? `pollen.all.${value}` : `pollen.allergen.${value}`),
          }))}
          values={field.value}
          onChange={(chosen) =>
            field.onChange(
              allergens.filter((each) => (own.includes(each) ? chosen : field.value).includes(each)),
            )
          }
        />
      </Field>
    );
  });
}
