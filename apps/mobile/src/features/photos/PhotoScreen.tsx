import { MEDICINE_PHOTO, setPhoto } from '@asthma-diary/client/medicines/photos';
import { FileRefused } from '@asthma-diary/core/files/fileType';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { Redirect, router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { Button, SideBySide } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Footnote } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAction, useConfirmDeletion } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { useFilePicker } from '../documents/useFilePicker';
import { PremiumOnly } from '../premium/PremiumScreen';
import { usePremium } from '../premium/usePremium';
import { CameraDeniedNotice, useCameraDenied } from '../scanning/cameraAccess';
import { MedicinePicture, usePhotos } from './MedicinePicture';

type Props = { medicine: DiaryRecord<'medicine'> };

function NewPhoto({ medicine }: Props) {
  const { t } = useWording();
  const { store } = useDiary();
  const premium = usePremium();
  const save = useAction(setPhoto);
  const { choose, preparing, problem } = useFilePicker((file) => {
    // In a browser the picker can be told to offer any file.
    if (file.facts.mime === 'application/pdf') throw new FileRefused({ cause: 'notAPicture' });
    void save.run(store, medicine, file);
  }, MEDICINE_PHOTO);
  if (useCameraDenied()) return <CameraDeniedNotice />;
  if (!premium)
    return (
      <Button
        look="tinted"
        icon={Sparkles}
        label={t('packs.photo.change')}
        onPress={() => router.navigate('/premium')}
      />
    );
  return (
    <>
      <ErrorText message={problem} />
      <SideBySide>
        <Button
          icon={Camera}
          label={t('files.takePhoto')}
          busy={preparing}
          onPress={() => choose('takePhoto')}
        />
        <Button
          look="tinted"
          icon={Images}
          label={t('files.choosePhoto')}
          busy={preparing}
          onPress={() => choose('choosePhoto')}
        />
      </SideBySide>
      {preparing && <Footnote>{t('files.preparing')}</Footnote>}
    </>
  );
}

/** A photo that is there shows whatever the receipt check says. */
function Photo({ medicine }: Props) {
  const { t } = useWording();
  const { store } = useDiary();
  const photos = usePhotos();
  const confirmDeletion = useConfirmDeletion();
  const remove = useAction(async () => {
    if (!(await confirmDeletion(t('packs.photo.deleteTitle'), t('packs.photo.deleteBody')))) return;
    goBack();
    await setPhoto(store, medicine);
  });
  if (!photos) return null;
  const hasPhoto = photos.has(medicine.id);
  const screen = (
    <Screen title={medicine.name} subtitle={medicine.strength}>
      <MedicinePicture medicine={medicine} />
      <NewPhoto medicine={medicine} />
      {hasPhoto && (
        <Button look="destructive" icon={Trash} label={t('packs.photo.delete')} onPress={remove.run} />
      )}
    </Screen>
  );
  return hasPhoto ? screen : <PremiumOnly>{screen}</PremiumOnly>;
}

export const PhotoScreen = () => (
  <RecordEditor kind="medicine">
    {(medicine) => (medicine ? <Photo medicine={medicine} /> : <Redirect href="/medicines" />)}
  </RecordEditor>
);
