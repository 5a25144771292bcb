import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

const WINDPIPE = 'M32 13v14m0 0-7 6m7-6 7 6';
const LUNGS =
  'M24 20c-6 2-12 13-12 24 0 5 3 7 7 6 6-1 9-3 9-9V24c0-3-2-4.5-4-4ZM40 20c6 2 12 13 12 24 0 5-3 7-7 6-6-1-9-3-9-9V24c0-3 2-4.5 4-4Z';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.accent} />
      <Path d={LUNGS} fill={colors.onAccent} opacity={0.55} />
      <Path d={WINDPIPE} stroke={colors.onAccent} strokeWidth={3.5} strokeLinecap="round" fill="none" />
    </Svg>
  );
}
