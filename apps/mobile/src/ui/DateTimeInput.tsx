import { dateOfWallTime } from '@asthma-diary/core/time/dates';
import { clockTimeOf, momentAt, wallTimeOf } from '@asthma-diary/core/time/moment';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, View } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { useInputStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './theme';
import { useWording } from './wording';

/** The system's picker: a dialog on Android, the compact control on iOS. */
export function DateTimeInput({ mode, label, value, onChange, invalid }: DateTimeInputProps) {
  const { t, format } = useWording();
  const { colors, scheme } = useTheme();
  const box = useInputStyles();
  const isDate = mode === 'date';

  // The picker works in UTC, where no clock change can skip or shift what was picked.
  const typedWallTime = Date.parse(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(value ? typedWallTime : wallTimeOf(momentAt(Date.now()))),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDate ? dateOfWallTime(picked.getTime()) : clockTimeOf({ at: picked.getTime(), offset: 0 })),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[box.box, invalid && box.invalid]}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant={scheme}
          accentColor={colors.accent}
          aria-label={label}
        />
      </View>
    );
  }

  // The compact control cannot be empty, so on iOS the first tap gives it a value to start from.
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: getCalendars()[0].uses24hourClock ?? undefined })
      : picker.onValueChange(undefined, picker.value);
  const shown = value ? (isDate ? format.date(value) : format.clockTime(value)) : t('common.notSet');
  return (
    <Touchable onPress={open} aria-label={`${label}: ${shown}`} style={[box.box, invalid && box.invalid]}>
      <Text color={value ? 'text' : 'muted'}>{shown}</Text>
    </Touchable>
  );
}
