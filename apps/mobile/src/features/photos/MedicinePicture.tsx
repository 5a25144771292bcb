import { readFile } from '@asthma-diary/client/files/localFiles';
import { loadPhotos } from '@asthma-diary/client/medicines/photos';
import type { Bytes } from '@asthma-diary/core/files/file';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { radius, themedStyles } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { useFileUri } from '../documents/useFileUri';
import { formIcons } from '../medicines/formIcons';

type Photo = DiaryRecord<'medicinePhoto'>;

/** By medicine. */
export const usePhotos = () =>
  useDiaryQuery(['photos'], ({ store, personId }) => loadPhotos(store, personId)).data;

function Shown({ bytes, photo, label }: { bytes: Bytes; photo: Photo; label?: string }) {
  const uri = useFileUri(bytes, photo.mime);
  return (
    uri && (
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        resizeMode={label ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

interface Props {
  medicine: DiaryRecord<'medicine'>;
  /** Without one it fills the width, shows the whole photo and is named for screen readers. */
  size?: number;
}

/** The medicine's photo or, without one, its form's icon. */
export function MedicinePicture({ medicine, size }: Props) {
  const { t } = useWording();
  const styles = useStyles();
  const { store } = useDiary();
  const photo = usePhotos()?.get(medicine.id);
  // A file never changes, so a write to the diary does not read it again.
  const { data: bytes } = useQuery({
    queryKey: ['file', photo?.id],
    queryFn: async () => (photo && (await readFile(store.query, photo))) ?? null,
    gcTime: 0,
  });
  return (
    <View style={[styles.square, { width: size ?? '100%' }]}>
      {photo && bytes ? (
        <Shown
          bytes={bytes}
          photo={photo}
          label={size ? undefined : t('packs.photo.of', { name: medicine.name })}
        />
      ) : (
        <Icon shape={formIcons[medicine.form]} size={size ? 22 : 40} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
