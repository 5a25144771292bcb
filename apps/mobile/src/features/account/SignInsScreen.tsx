import { accountsApi } from '@asthma-diary/core/api/accounts';
import { momentAt } from '@asthma-diary/core/time/moment';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Button } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { ErrorText } from '@/ui/Field';
import { Footnote } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { accountOnly } from './AccountOnly';

export const SignInsScreen = accountOnly(({ account }) => {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const list = useQuery({
    queryKey: ['sign-ins'],
    queryFn: () => account.auth.call(accountsApi.listSignIns, undefined),
    gcTime: 0,
  });
  const end = useMutation({
    networkMode: 'always',
    async mutationFn(id: string) {
      await account.auth.call(accountsApi.endSignIn, { id });
      showToast({ message: t('account.signIns.ended') });
      await list.refetch();
    },
  });

  return (
    <Screen title={t('account.signIns.title')}>
      {list.isPending && <Footnote>{t('common.loading')}</Footnote>}
      <ErrorText message={list.isError || end.isError ? t('account.problem.unreachable') : undefined} />
      {list.isError && <Button look="tinted" label={t('common.tryAgain')} onPress={list.refetch} />}
      <RowGroup>
        {list.data?.signIns.map(({ id, device, lastUsedAt, current }) => (
          <Row
            key={id}
            title={device}
            detail={
              current
                ? t('account.signIns.current')
                : t('account.signIns.lastUsed', {
                    when: describeMoment(momentAt(lastUsedAt), today, wording),
                  })
            }
            trailing={
              !current && (
                <Button
                  compact
                  look="tinted"
                  label={t('account.signIns.end')}
                  busy={end.isPending}
                  onPress={() => end.mutate(id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
});
