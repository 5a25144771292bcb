import { describeMedicine, describeRegimen } from '@asthma-diary/core/medicines/describe';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '@/ui/Loaded';
import { Card, Column, Footnote } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { space, useLargeText } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { useMedicines } from '../medicines/useMedicines';
import { MedicinePicture } from './MedicinePicture';
import { openPhoto } from './PhotoRow';

/** All current medicines at a glance: to show in a pharmacy, or to someone who is helping. */
export function GalleryScreen() {
  const wording = useWording();
  const width = useLargeText() ? '100%' : '50%';
  return (
    <Screen title={wording.t('packs.photo.all')}>
      <Loaded query={useMedicines()}>
        {(medicines) => (
          <View style={styles.grid}>
            {medicines
              .filter(({ archived }) => !archived)
              .map(({ medicine, regimen }) => (
                <Touchable
                  key={medicine.id}
                  onPress={() => openPhoto(medicine.id)}
                  style={[styles.cell, { width }]}
                >
                  <Card gap="s" style={styles.card}>
                    <MedicinePicture medicine={medicine} />
                    <Column gap="xs">
                      <Text variant="secondary" strong>
                        {/* A line may break after the slash between two substances. */}
                        {describeMedicine(medicine).replace(/\/(?!\d)/g, '/\u200b')}
                      </Text>
                      <Footnote>{describeRegimen(regimen, medicine.form, wording)}</Footnote>
                    </Column>
                  </Card>
                </Touchable>
              ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  card: { flexGrow: 1, padding: space.s },
});
