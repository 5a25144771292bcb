import type { DiaryRecord } from '../records/registry';
import { sampleDocuments, samplePhotos } from './documents';
import { sampleMedicines } from './medicines';
import { samplePlan } from './plan';
import { SAMPLE_PLACE, samplePollen } from './pollen';
import { sampleReadings } from './readings';
import { createStory, type SampleOptions } from './story';
import { sampleSymptoms } from './symptoms';

/** A believable diary that ends at `now`. The same options give the same records. */
export function sampleDiary(options: SampleOptions): DiaryRecord[] {
  const story = createStory(options);
  const { personId } = story;
  const records: DiaryRecord[] = [
    {
      kind: 'person',
      id: personId,
      personId,
      name: 'Alex Sample',
      birthDate: '1988-04-17',
      heightCm: 172,
      pollenPlace: SAMPLE_PLACE,
      allergens: ['birch', 'grass'],
    },
    ...sampleReadings(story),
    ...sampleSymptoms(story),
    ...sampleMedicines(story),
    ...samplePollen(story),
    ...samplePlan(story),
    ...sampleDocuments(story),
  ];
  records.push(...samplePhotos(story, records));
  return records.filter((record) => !('at' in record) || record.at <= options.now);
}
