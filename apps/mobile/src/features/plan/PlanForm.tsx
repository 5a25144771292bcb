import { deletePlan, loadPlans, savePlan } from '@asthma-diary/client/plan/plans';
import {
  type ActionPlan,
  dialledNumber,
  isBlankPlan,
  MAX_CONTACTS,
  MAX_PHONE_LENGTH,
  MAX_STEPS_LENGTH,
} from '@asthma-diary/core/plan/actionPlan';
import { zones } from '@asthma-diary/core/readings/zones';
import { MAX_NAME_LENGTH, optionalText } from '@asthma-diary/core/records/fields';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useForm } from 'react-hook-form';
import { Button, SideBySide } from '@/ui/Button';
import { FormScreen, Refusal } from '@/ui/form/FormScreen';
import { FormText } from '@/ui/form/fields';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Inline, Section } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useDiary, useSnapshot } from '../diary/useDiary';

const NO_CONTACT = { name: '', phone: '' };

function PlanForm({ plan }: { plan?: ActionPlan }) {
  const { t } = useWording();
  const { store, personId } = useDiary();
  const { green = '', yellow = '', red = '', contacts = [] } = plan ?? {};
  const form = useForm({
    defaultValues: { green, yellow, red, contacts: contacts.length > 0 ? contacts : [NO_CONTACT] },
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'contacts' });

  function checkPhone(phone: string, index: number) {
    const isEmptied = !phone.trim() && !form.getValues(`contacts.${index}.name`).trim();
    return isEmptied || dialledNumber(phone) ? undefined : t('plan.badPhone');
  }

  return (
    <FormScreen
      title={t('plan.title')}
      form={form}
      onSave={async (typed) => {
        const filled = typed.contacts
          .map(({ name, phone }) => ({ name: name.trim(), phone: phone.trim() }))
          .filter(({ phone }) => phone);
        const text = {
          green: optionalText(typed.green),
          yellow: optionalText(typed.yellow),
          red: optionalText(typed.red),
          contacts: filled,
        };
        if (isBlankPlan(text)) throw new Refusal(t('plan.blank'));
        await savePlan(store, personId, text);
      }}
      deletion={
        plan && {
          title: t('plan.delete'),
          body: t('plan.deleteBody'),
          remove: () => deletePlan(store, personId),
        }
      }
    >
      <Footnote>{t('plan.copyExactly')}</Footnote>
      {zones.map((zone) => (
        <FormText
          key={zone}
          name={zone}
          label={t(`plan.steps.${zone}`)}
          maxLength={MAX_STEPS_LENGTH}
          multiline
        />
      ))}
      <Section title={t('plan.whomToCall')}>
        {fields.map(({ id }, index) => (
          <SideBySide key={id}>
            <FormText
              name={`contacts.${index}.name`}
              label={t('plan.contactName', { number: index + 1 })}
              maxLength={MAX_NAME_LENGTH}
            />
            <FormText
              name={`contacts.${index}.phone`}
              label={t('plan.contactPhone', { number: index + 1 })}
              maxLength={MAX_PHONE_LENGTH}
              inputMode="tel"
              check={(phone) => checkPhone(phone, index)}
            />
          </SideBySide>
        ))}
        {fields.length < MAX_CONTACTS && (
          <Inline>
            <Button
              compact
              look="plain"
              icon={Plus}
              label={t('plan.addContact')}
              onPress={() => append(NO_CONTACT)}
            />
          </Inline>
        )}
      </Section>
    </FormScreen>
  );
}

export function PlanEditor() {
  const query = useSnapshot(['plans'], ({ store, personId }) => loadPlans(store, personId));
  return <Loaded query={query}>{([plan]) => <PlanForm plan={plan} />}</Loaded>;
}
