import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { useWording } from '@/ui/wording';

const MAX_ZOOM = 4;

/** Its content is as wide as the screen, or a multiple of that. Buttons serve one hand better than a pinch. */
export function Zoomable({ children }: { children: ReactNode }) {
  const { t } = useWording();
  const [zoom, setZoom] = useState(1);
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView tabIndex={0}>
        <ScrollView horizontal tabIndex={0}>
          <View style={{ width: width * zoom }}>{children}</View>
        </ScrollView>
      </ScrollView>
      <Inline style={styles.buttons}>
        <IconButton
          icon={ZoomOut}
          label={t('documents.view.zoomOut')}
          busy={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('documents.view.zoomIn')}
          busy={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, buttons: { justifyContent: 'center' } });
