import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { Button } from '@/ui/Button';
import { useWording } from '@/ui/wording';

export function EmergencyLink() {
  const { t } = useWording();
  return (
    <Button
      compact
      look="destructive"
      icon={Siren}
      label={t('emergency.link')}
      onPress={() => router.navigate('/emergency')}
    />
  );
}
