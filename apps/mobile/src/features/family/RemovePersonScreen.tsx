import { countRecords } from '@asthma-diary/client/people/people';
import { Redirect, router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { useOwner } from '@/ui/owner';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { useAction, useConfirmDeletion } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';

const COUNTED = ['reading', 'symptoms', 'medicine', 'dose', 'document'] as const;

export function RemovePersonScreen() {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const name = useOwner()?.name ?? '';
  const confirmDeletion = useConfirmDeletion();
  const counts = useDiaryQuery(['counts'], () => countRecords(store, personId));
  const remove = useAction(async () => {
    if (!(await confirmDeletion(t('family.remove.question', { name }), t('family.remove.final')))) return;
    router.dismissTo('/settings');
    await store.remove([personId]);
    showToast({ message: t('family.remove.done', { name }) });
  });
  // The last person goes only with the whole diary.
  if (!name) return <Redirect href="/settings" />;
  return (
    <Screen title={t('family.remove.title')}>
      <Text>{t('family.remove.body', { name })}</Text>
      <Loaded query={counts}>
        {(count) => (
          <RowGroup>
            {COUNTED.map((kind) => (
              <Row
                key={kind}
                title={t(`family.remove.kinds.${kind}`)}
                value={format.number(count[kind] ?? 0)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Button icon={Archive} label={t('family.remove.backUp')} onPress={() => router.navigate('/backup')} />
      <Button
        look="destructive"
        icon={Trash}
        label={t('family.remove.action', { name })}
        onPress={remove.run}
      />
    </Screen>
  );
}
