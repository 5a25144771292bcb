import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RowContent, type RowProps, rowStyles } from './Row';
import { Touchable } from './Touchable';
import { radius, themedStyles } from './theme';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  checked: boolean;
  onChange(checked: boolean): void;
}

function Track({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={[styles.thumb, checked && styles.thumbOn]} />
    </View>
  );
}

/** Takes effect at once. The whole row is the target. */
export const SwitchRow = ({ checked, onChange, ...content }: Props) => (
  <Touchable role="switch" aria-checked={checked} onPress={() => onChange(!checked)} style={rowStyles.row}>
    <RowContent {...content} />
    <Track checked={checked} />
  </Touchable>
);

/** For a row that also leads somewhere. */
export const Switch = ({
  label,
  checked,
  onChange,
}: Pick<Props, 'checked' | 'onChange'> & { label: string }) => (
  <Touchable role="switch" aria-label={label} aria-checked={checked} onPress={() => onChange(!checked)}>
    <Track checked={checked} />
  </Touchable>
);

/** Part of a form that is saved later. */
export function CheckRow({ checked, onChange, ...content }: Props) {
  const styles = useStyles();
  const box = (
    <View style={[styles.box, checked && styles.boxOn]}>
      {checked && <Icon shape={Check} color="onAccent" size={18} />}
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={rowStyles.row}
    >
      <RowContent {...content} leading={box} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => {
  const outlined = { borderWidth: 2, borderColor: colors.border, justifyContent: 'center' } as const;
  const on = { borderColor: colors.accent, backgroundColor: colors.accent };
  return {
    track: { ...outlined, width: 50, height: 30, padding: 3, borderRadius: radius.pill },
    trackOn: { ...on, alignItems: 'flex-end' },
    thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.border },
    thumbOn: { backgroundColor: colors.onAccent },
    box: { ...outlined, width: 26, height: 26, borderRadius: 7, alignItems: 'center' },
    boxOn: on,
  };
});
