import { ScrollView, View } from 'react-native';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { radius, space, themedStyles } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { openPerson, usePeople } from './usePeople';

/** One tap to another person's diary. */
export function PersonSwitcher() {
  const { t } = useWording();
  const styles = useStyles();
  const { people, open, names } = usePeople();
  if (people.length < 2) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label={t('family.whose')} style={styles.people}>
        {people.map(({ id }) => {
          const chosen = id === open?.id;
          return (
            <Touchable key={id} role="radio" aria-checked={chosen} onPress={() => openPerson(id)}>
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Text variant="secondary" color={chosen ? 'background' : 'text'} strong numberOfLines={1}>
                  {names[id]}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0 },
  people: { flexDirection: 'row', gap: space.s },
  pill: {
    maxWidth: 220,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.text },
}));
