import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useWording } from './wording';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A failed read shows as an error, never as an empty diary. Local reads are too quick for a spinner. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useWording();
  if (query.isError) {
    return (
      <EmptyState icon={CircleAlert} title={t('common.notLoaded')}>
        <Button look="tinted" label={t('common.tryAgain')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return query.data === undefined ? null : children(query.data);
}
