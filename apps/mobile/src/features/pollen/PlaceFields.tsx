import { describePlace } from '@asthma-diary/core/pollen/describe';
import { type Country, countries, type Place } from '@asthma-diary/core/pollen/place';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useContext, useState } from 'react';
import { useController, useForm, useFormContext, useWatch } from 'react-hook-form';
import { roughPosition } from '@/platform/location';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/choices';
import { ErrorText, Field } from '@/ui/Field';
import { SubmitContext } from '@/ui/form/FormScreen';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useWording } from '@/ui/wording';

interface Values {
  country: Country;
  postcode: string;
  /** From the device's location. A typed postcode replaces it. */
  located: Place | null;
}

const loadPostcodes = () => import('@asthma-diary/core/pollen/postcodes');

/** Those with a calendar. */
const NEAR: Country[] = ['DE', 'AT', 'CH'];

export function usePlaceForm(place?: Place) {
  const { region } = useWording();
  return useForm<Values>({
    defaultValues: {
      country: place?.country ?? countries.find((country) => country === region) ?? 'DE',
      postcode: place?.postcode ?? '',
      located: place && !place.postcode ? place : null,
    },
  });
}

export const placeOf = async ({ country, postcode, located }: Values): Promise<Place | undefined> =>
  postcode.trim() ? (await loadPostcodes()).placeOfPostcode(country, postcode) : (located ?? undefined);

function CountryField() {
  const { t, language } = useWording();
  const { field } = useController<Values, 'country'>({ name: 'country', rules: { deps: 'postcode' } });
  const [showsAll, setShowsAll] = useState(false);
  const optionOf = (value: Country) => ({ value, label: t(`pollen.country.${value}`) });
  const options = showsAll
    ? countries.map(optionOf).sort((a, b) => a.label.localeCompare(b.label, language))
    : [...new Set([...NEAR, field.value])].map(optionOf);
  return (
    <Field label={t('pollen.place.country')}>
      <Segmented
        label={t('pollen.place.country')}
        options={options}
        value={field.value}
        onChange={(country) => {
          field.onChange(country);
          setShowsAll(false);
        }}
        onClear={() => setShowsAll(false)}
      />
      {!showsAll && (
        <Button
          compact
          look="plain"
          label={t('pollen.place.otherCountry')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Field>
  );
}

function LocateButton() {
  const wording = useWording();
  const { t } = wording;
  const { setValue } = useFormContext<Values>();
  const located = useWatch<Values, 'located'>({ name: 'located' });
  const [status, setStatus] = useState<'locating' | 'denied' | 'failed'>();
  async function locate() {
    setStatus('locating');
    try {
      const position = await roughPosition();
      if (position === 'denied') return setStatus('denied');
      const place = (await loadPostcodes()).placeAt(position.latitude, position.longitude);
      setValue('located', place, { shouldDirty: true });
      setValue('postcode', '', { shouldValidate: true });
      setStatus(undefined);
    } catch {
      setStatus('failed');
    }
  }
  return (
    <>
      <Button
        look="tinted"
        icon={LocateFixed}
        label={t(status === 'locating' ? 'pollen.place.locating' : 'pollen.place.locate')}
        busy={status === 'locating'}
        onPress={locate}
      />
      <ErrorText message={status && status !== 'locating' ? t(`pollen.place.${status}`) : undefined} />
      {located && <Notice icon={MapPin} title={describePlace(located, wording)} />}
    </>
  );
}

/** Goes inside a form made by `usePlaceForm`. Once that is valid, `placeOf` gives the place. */
export function PlaceFields({ optional }: { optional?: boolean }) {
  const { t } = useWording();
  const { setValue } = useFormContext<Values>();
  async function validate(postcode: string, values: Values) {
    if (await placeOf({ ...values, postcode })) return undefined;
    if (postcode.trim()) return t('pollen.place.unknown');
    return optional ? undefined : t('pollen.place.missing');
  }
  const { field, fieldState } = useController<Values, 'postcode'>({ name: 'postcode', rules: { validate } });
  const country = useWatch<Values, 'country'>({ name: 'country' });
  return (
    <>
      <LocateButton />
      <CountryField />
      <TextField
        ref={field.ref}
        label={t('pollen.place.postcode')}
        value={field.value}
        onChangeText={(typed) => {
          setValue('located', null);
          field.onChange(typed);
        }}
        onSubmitEditing={useContext(SubmitContext)}
        error={fieldState.error?.message}
        inputMode={country === 'IE' || country === 'MT' ? 'text' : 'numeric'}
        autoComplete="postal-code"
        autoCapitalize="characters"
      />
      <Text variant="caption" color="muted">
        {t('pollen.place.credit')}
      </Text>
    </>
  );
}
