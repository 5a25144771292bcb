import type { WeightUnit } from '../readings/measures';
import { createFormat, type Format } from './format';
import type { Language } from './messages';
import { createTranslate, type Translate } from './translate';

export interface WordingChoice {
  language: Language;
  /** ISO 3166 country, for the order of dates and the 12- or 24-hour clock. */
  region?: string;
  weightUnit: WeightUnit;
}

/** Everything needed to put the diary into words. */
export interface Wording extends WordingChoice {
  t: Translate;
  format: Format;
}

const HOME_REGION: Record<Language, string> = { en: 'GB', de: 'DE' };

/** Elsewhere Intl would fall back to American forms, or mix German numbers into English text. */
const REGIONS_WITH_OWN_FORMS: Record<Language, string[]> = {
  en: ['US', 'CA', 'AU', 'NZ', 'IE', 'IN'],
  de: ['AT', 'CH', 'LI'],
};

export function createWording(choice: WordingChoice): Wording {
  const { language, region, weightUnit } = choice;
  const forms = REGIONS_WITH_OWN_FORMS[language].find((own) => own === region) ?? HOME_REGION[language];
  const t = createTranslate(language);
  return { ...choice, t, format: createFormat(t, `${language}-${forms}`, weightUnit) };
}
