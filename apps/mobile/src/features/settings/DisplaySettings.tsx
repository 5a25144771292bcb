import { weightUnits } from '@asthma-diary/core/readings/measures';
import { Segmented } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { Card } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { setPreferences, usePreferences } from '../shell/preferences';

export function DisplaySettings() {
  const { t, weightUnit } = useWording();
  const language = usePreferences((preferences) => preferences.language);
  return (
    <Card gap="l">
      <Field label={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          // Each language is named in itself, so that it can be found from the other.
          options={[
            { value: undefined, label: t('settings.systemLanguage') },
            { value: 'en' as const, label: 'English' },
            { value: 'de' as const, label: 'Deutsch' },
          ]}
          value={language}
          onChange={(chosen) => setPreferences({ language: chosen })}
        />
      </Field>
      <Field label={t('settings.weightUnit')}>
        <Segmented
          label={t('settings.weightUnit')}
          options={weightUnits.map((value) => ({ value, label: value }))}
          value={weightUnit}
          onChange={(chosen) => setPreferences({ weightUnit: chosen })}
        />
      </Field>
    </Card>
  );
}
