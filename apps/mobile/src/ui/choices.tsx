import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, themedStyles, useLargeText } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** If given, tapping the chosen segment takes the answer back. */
  onClear?(): void;
}

/** One of a few. Wraps when the labels no longer fit side by side. */
export function Segmented<Value>({ label, options, value, onChange, onClear }: SegmentedProps<Value>) {
  const styles = useStyles();
  // With large text each label takes the width that it needs, so that no word is broken.
  const isLarge = useLargeText();
  const flexBasis = isLarge || options.length <= 5 ? 'auto' : options.length > 9 ? '40%' : '30%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => (chosen ? onClear?.() : onChange(option.value))}
            style={[styles.segment, { flexBasis }, isLarge && styles.roomy, chosen && styles.chosenSegment]}
          >
            <Text variant="secondary" color={chosen ? 'onAccent' : 'text'} strong centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  values: Value[];
  /** The values come in the order of the options. */
  onChange(values: Value[]): void;
}

/** Any of several. */
export function Chips<Value>({ label, options, values, onChange }: ChipsProps<Value>) {
  const styles = useStyles();
  const toggle = (toggled: Value) =>
    onChange(
      options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === toggled)),
    );
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = values.includes(option.value);
        return (
          <Touchable
            key={option.label}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => toggle(option.value)}
            style={[styles.chip, chosen && styles.chosenChip]}
          >
            {chosen && <Icon shape={Check} size={16} />}
            <Text variant="secondary" color={chosen ? 'accent' : 'text'} strong={chosen}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.sunken,
    borderRadius: radius.control,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
  roomy: { paddingHorizontal: space.m, maxWidth: '100%' },
  chosenSegment: { backgroundColor: colors.accent },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosenChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
