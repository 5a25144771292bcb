import { View } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { useInputStyles } from './Field';
import { fontOf, MIN_TARGET, SYSTEM_FONT, useTheme } from './theme';

export function DateTimeInput({ mode, label, value, onChange, invalid }: DateTimeInputProps) {
  const { colors, textScale, scheme } = useTheme();
  const box = useInputStyles();
  return (
    <View style={[box.box, invalid && box.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        // Without a maximum, the year takes six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: MIN_TARGET,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
          fontFamily: SYSTEM_FONT,
          fontSize: fontOf('body', textScale).fontSize,
        }}
      />
    </View>
  );
}
