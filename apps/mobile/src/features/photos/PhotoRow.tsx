import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { Row } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { useCameraDenied } from '../scanning/cameraAccess';
import { MedicinePicture, usePhotos } from './MedicinePicture';

export const openPhoto = (id: string): void =>
  router.navigate({ pathname: '/medicine/photo', params: { id } });

export function PhotoRow({ medicine }: { medicine: DiaryRecord<'medicine'> }) {
  const { t } = useWording();
  const denied = useCameraDenied();
  const open = () => openPhoto(medicine.id);
  if (usePhotos()?.has(medicine.id))
    return (
      <Row
        leading={<MedicinePicture medicine={medicine} size={64} />}
        title={t('packs.photo.title')}
        onPress={open}
      />
    );
  return !denied && <Row icon={Camera} title={t('packs.photo.add')} onPress={open} />;
}
