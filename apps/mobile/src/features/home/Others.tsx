/** Home's lines about everyone else in the diary. */
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useOwner } from '@/ui/owner';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { AsPerson } from '../family/AsPerson';
import { openPerson, usePeople } from '../family/usePeople';
import { useTodaysDiary } from './useTodaysDiary';

export function ForEachOther({ children }: { children: ReactNode }) {
  const { personId } = useDiary();
  return usePeople().people.map(
    ({ id }) =>
      id !== personId && (
        <AsPerson key={id} id={id}>
          {children}
        </AsPerson>
      ),
  );
}

/** A red card is never hidden by having someone else's diary open. */
export function OthersDanger() {
  const { t } = useWording();
  const { personId } = useDiary();
  const name = useOwner()?.name ?? '';
  if (!useTodaysDiary().data?.dangers.length) return null;
  return (
    <Notice
      tone="red"
      icon={Siren}
      title={`${name}: ${t('emergency.card.title')}`}
      action={
        <Button
          compact
          look="destructive"
          label={t('family.open', { name })}
          onPress={() => openPerson(personId)}
        />
      }
    />
  );
}
