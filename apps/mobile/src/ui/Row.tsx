import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, radius, space, themedStyles, useLargeText, useTheme } from './theme';

export interface RowProps {
  title: string;
  /** One or more lines under the title. */
  detail?: ReactNode;
  /** Quiet text on the right. */
  value?: string;
  icon?: IconShape;
  /** In place of an icon. */
  leading?: ReactNode;
  /** A control of its own on the right, in place of the chevron. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?(): void;
}

export function RowContent({ title, detail, value, icon, leading, color }: RowProps) {
  const isLarge = useLargeText();
  const titleWidth = 110 * useTheme().textScale;
  return (
    <>
      {icon ? !isLarge && <Icon shape={icon} color={color} /> : leading}
      <View style={rowStyles.texts}>
        <View style={rowStyles.firstLine}>
          <Text color={color} style={[rowStyles.title, { flexBasis: titleWidth }]}>
            {title}
          </Text>
          {value !== undefined && <Text color="muted">{value}</Text>}
        </View>
        {typeof detail === 'string' ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
    </>
  );
}

/** A line of a list. Put rows in a `RowGroup`. */
export function Row(props: RowProps) {
  const { onPress, trailing } = props;
  // With large text there is no room beside the words.
  const stacked = useLargeText();
  const style = [rowStyles.row, !stacked && rowStyles.main];
  return (
    <View style={!stacked && rowStyles.frame}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          <RowContent {...props} />
          {!trailing && <Icon shape={ChevronRight} color="border" size={18} />}
        </Touchable>
      ) : (
        <View style={style}>
          <RowContent {...props} />
        </View>
      )}
      {trailing && <View style={stacked ? rowStyles.below : rowStyles.trailing}>{trailing}</View>}
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
    </View>
  );
}

/** For long lists, which draw row by row what `RowGroup` draws at once. */
export function GroupedRow({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.member, first ? styles.first : styles.ruled, last && styles.last]}>{children}</View>
  );
}

export const rowStyles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 54,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  main: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  title: { flexGrow: 1, minWidth: 0 },
  below: { alignItems: 'flex-end', paddingHorizontal: space.l, paddingBottom: space.m },
  trailing: { paddingRight: space.l, paddingVertical: space.s, maxWidth: '50%' },
});

const useStyles = themedStyles((colors) => ({
  group: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  // Each row's rule lies on the row above, so the first one is clipped and an empty row leaves none.
  divided: { borderTopWidth: 1, borderColor: colors.divider, marginTop: -1 },
  member: { backgroundColor: colors.surface },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
