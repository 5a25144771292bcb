import { FormScreen } from '@/ui/form/FormScreen';
import { Footnote } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { PlaceFields, placeOf, usePlaceForm } from './PlaceFields';
import { useChangePerson } from './useChangePerson';

export function PlaceForm() {
  const { t } = useWording();
  const place = useDiary().person.pollenPlace;
  const form = usePlaceForm(place);
  const change = useChangePerson();
  return (
    <FormScreen
      title={t('pollen.place.title')}
      form={form}
      onSave={async (values) => change({ pollenPlace: await placeOf(values) })}
      deletion={
        place && {
          title: t('pollen.place.remove'),
          body: t('pollen.place.removeBody'),
          remove: () => change({ pollenPlace: undefined }),
        }
      }
    >
      <Footnote>{t('pollen.place.body')}</Footnote>
      <PlaceFields />
    </FormScreen>
  );
}
