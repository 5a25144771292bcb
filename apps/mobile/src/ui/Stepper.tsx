import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { radius, themedStyles } from './theme';
import { useWording } from './wording';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, onChange }: Props) {
  const { t, format } = useWording();
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.fewer', { label })}
        busy={value <= min}
        onPress={() => onChange(Math.max(min, value - 1))}
      />
      <Text variant="section" centered aria-live="polite" style={styles.value}>
        {format.number(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.more', { label })}
        busy={value >= max}
        onPress={() => onChange(Math.min(max, value + 1))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: colors.sunken,
    borderRadius: radius.control,
  },
  value: { minWidth: 36 },
}));
