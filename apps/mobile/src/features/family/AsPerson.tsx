import { type ReactNode, useMemo } from 'react';
import { OwnerContext } from '@/ui/owner';
import { GoneScreen } from '../diary/RecordEditor';
import { DiaryContext, useDiary } from '../diary/useDiary';
import { usePeople } from './usePeople';

/** Whatever is inside reads and writes this person's diary, and bears their name. */
export function AsPerson({
  id,
  switcher,
  children,
}: {
  id: string;
  switcher?: ReactNode;
  children: ReactNode;
}) {
  const outer = useDiary();
  const { people, names } = usePeople();
  const [person, name] = [people.find((each) => each.id === id), names[id]];
  const { store, isSample } = outer;
  const diary = useMemo(
    () => person && { store, isSample, person, personId: id },
    [store, isSample, person, id],
  );
  const owner = useMemo(() => (name ? { name, switcher } : undefined), [name, switcher]);
  if (!diary) return <GoneScreen />;
  return (
    <DiaryContext value={diary}>
      <OwnerContext value={owner}>{children}</OwnerContext>
    </DiaryContext>
  );
}
