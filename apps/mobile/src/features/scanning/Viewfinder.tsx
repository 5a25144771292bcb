import { readScan, type ScannedPack } from '@asthma-diary/core/scanning/readScan';
import { useQuery } from '@tanstack/react-query';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { prepareScanner } from '@/platform/scanner';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { askForCamera, CameraDeniedNotice } from './cameraAccess';

/** Android takes an EAN with a leading zero for a UPC-A. */
const SETTINGS: BarcodeSettings = { barcodeTypes: ['datamatrix', 'code39', 'ean13', 'upc_a'] };

/** `onPack` is called for every frame that shows a code. */
export function Viewfinder({ onPack }: { onPack(pack: ScannedPack): void }) {
  const { t } = useWording();
  const styles = useStyles();
  const [hint, setHint] = useState<'aim' | 'notAPack'>('aim');
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const allowed = useQuery({
    queryKey: ['scanner'],
    queryFn: () => prepareScanner().then(askForCamera),
    gcTime: 0,
  });

  if (failed || allowed.isError)
    return <Notice tone="quiet" icon={CameraOff} title={t('packs.scan.noCamera')} />;
  if (allowed.data === false) return <CameraDeniedNotice />;
  return (
    <>
      <View role="img" aria-label={t('packs.scan.viewfinder')} style={styles.window}>
        {allowed.data && (
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={SETTINGS}
            enableTorch={torch}
            onMountError={() => setFailed(true)}
            // Android's `data` is the form for display; `raw` keeps the separators.
            onBarcodeScanned={({ raw, data }) => {
              const pack = readScan(raw ?? data);
              if (pack) onPack(pack);
              else setHint('notAPack');
            }}
          />
        )}
        <View style={styles.frame} />
      </View>
      <Text role="status" centered>
        {t(`packs.scan.${hint}`)}
      </Text>
      {Platform.OS !== 'web' && (
        <Button
          look="plain"
          icon={Flashlight}
          label={t(torch ? 'packs.scan.lightOff' : 'packs.scan.lightOn')}
          onPress={() => setTorch(!torch)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    aspectRatio: 1,
    padding: '14%',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  frame: { flex: 1, borderWidth: 3, borderRadius: radius.card, borderColor: colors.accent },
}));
