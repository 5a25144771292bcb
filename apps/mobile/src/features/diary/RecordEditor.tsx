import { type DiaryRecord, definitionOf, type Kind } from '@asthma-diary/core/records/registry';
import { useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ReactNode, useEffect } from 'react';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { useSnapshot } from './useDiary';

interface Props<K extends Kind> {
  kind: K;
  /** The form, with the record that the route's `id` names. Without an `id` it is for a new one. */
  children(record: DiaryRecord<K> | undefined): ReactNode;
}

export function GoneScreen() {
  const { t } = useWording();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon={CircleSlash} title={t('diary.gone')} />
    </Screen>
  );
}

/** A schema builds its parser at first use. That is done while the person types, rather than on Save. */
function usePreparedSchema(kind: Kind) {
  useEffect(() => {
    const timer = setTimeout(() => definitionOf(kind).schema.safeParse({}), 100);
    return () => clearTimeout(timer);
  }, [kind]);
}

export function RecordEditor<K extends Kind>({ kind, children }: Props<K>) {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id?: string }>();
  usePreparedSchema(kind);
  const query = useSnapshot(
    [kind, id],
    // An old address may name another person's record, which the form would move to this one.
    async ({ store, personId }) => ({
      record: [await store.get(kind, id ?? '')].find((found) => found?.personId === personId),
    }),
    Boolean(id),
  );
  if (!id || query.data?.record) return children(query.data?.record);
  if (query.isPending) return null;
  if (query.isSuccess) return <GoneScreen />;
  return (
    <Screen title={t('common.appName')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
