import { router } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Section } from '@/ui/layout';
import { useOwner } from '@/ui/owner';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';

export function FamilySettings() {
  const { t } = useWording();
  const name = useOwner()?.name;
  return (
    <Section title={t('family.title')}>
      <RowGroup>
        <Row
          icon={UserPlus}
          title={t('family.add')}
          detail={t('family.addHint')}
          onPress={() => router.navigate('/family/add')}
        />
        {name && (
          <Row
            icon={UserMinus}
            title={t('family.remove.action', { name })}
            onPress={() => router.navigate('/remove-person')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
