import { loadEntryContext } from '@asthma-diary/client/diary/entries';
import { listRefused, retryRefused } from '@asthma-diary/client/sync/outbox';
import { entryKinds } from '@asthma-diary/core/history/entry';
import { dateOf } from '@asthma-diary/core/time/moment';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useStore } from 'zustand';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Footnote } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { accountOnly } from '../account/AccountOnly';
import { type Diary, useDiaryQuery } from '../diary/useDiary';
import { EntryRow } from '../history/EntryRow';

async function loadRefused({ store, personId }: Diary) {
  const refusals = (await listRefused(store)).map(async ({ kind, id, reason }) => {
    const entryKind = entryKinds.find((known) => known === kind);
    return { id, reason, entry: entryKind && (await store.get(entryKind, id)) };
  });
  return { refusals: await Promise.all(refusals), context: await loadEntryContext(store, personId) };
}

export const RefusedScreen = accountOnly(({ account: { store, sync } }) => {
  const { t, format } = useWording();
  const count = useStore(sync.status, ({ refused }) => refused);
  const query = useDiaryQuery(['refused', count], loadRefused);
  const retry = useAction(() => retryRefused(store).then(sync.syncNow));
  return (
    <Screen
      title={t('account.sync.refusedTitle')}
      footer={count > 0 && <Button label={t('common.tryAgain')} busy={retry.busy} onPress={retry.run} />}
    >
      {count > 0 ? (
        <Footnote>{t('account.sync.refusedBody')}</Footnote>
      ) : (
        <EmptyState icon={CloudCheck} title={t('account.sync.noneRefused')} />
      )}
      <Loaded query={query}>
        {({ refusals, context }) =>
          refusals.map(({ id, reason, entry }) => (
            <RowGroup key={id}>
              <Row
                title={t(`account.sync.reason.${reason}`)}
                detail={entry ? format.date(dateOf(entry)) : t('account.sync.otherRecord')}
              />
              {entry && <EntryRow entry={entry} context={context} />}
            </RowGroup>
          ))
        }
      </Loaded>
    </Screen>
  );
});
