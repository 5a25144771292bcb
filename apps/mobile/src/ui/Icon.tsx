import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, useTheme } from './theme';

export type IconShape = LucideIcon;

interface Props {
  /** Import shapes one by one (`lucide-react-native/icons/house`): the index adds 2 MB. */
  shape: IconShape;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({ shape: Shape, color = 'accent', size = 22 }: Props) {
  return (
    <View aria-hidden>
      <Shape color={useTheme().colors[color]} size={size} />
    </View>
  );
}
