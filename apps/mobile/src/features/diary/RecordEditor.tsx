import type { DiaryRecord, Kind } from '@asthma-diary/core/records/registry';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { useDiary } from './useDiary';

interface Props<K extends Kind> {
  kind: K;
  /** The form, with the record that the route's `id` names. Without an `id` it is for a new one. */
  children(record: DiaryRecord<K> | undefined): ReactNode;
}

/** Reads the record once, so that nothing changes under the person's hands while they edit it. */
export function RecordEditor<K extends Kind>({ kind, children }: Props<K>) {
  const { t } = useWording();
  const { store } = useDiary();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useQuery({
    queryKey: ['editing', kind, id],
    queryFn: async () => ({ record: await store.get(kind, id ?? '') }),
    enabled: Boolean(id),
    gcTime: 0,
  });
  if (!id || query.data?.record) return children(query.data?.record);
  if (query.isPending) return null;
  return (
    <Screen title={t('common.appName')}>
      <Loaded query={query}>{() => <EmptyState icon={CircleSlash} title={t('diary.gone')} />}</Loaded>
    </Screen>
  );
}
