import { memo, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Field, type FieldProps, useInputStyles } from './Field';
import { Text } from './Text';
import { fontOf, space, useTheme } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  /** For the one number that a screen is about. */
  hero?: boolean;
  /** A button inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Memoised, since Save tells every field of a form that it has no error. */
export const TextField = memo(function TextField({
  label,
  hint,
  error,
  unit,
  hero,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, textScale, scheme } = useTheme();
  const box = useInputStyles();
  const [focused, setFocused] = useState(false);
  // A line height would push the text of a one-line input off centre on iOS.
  const { fontSize, fontWeight } = fontOf(hero ? 'hero' : 'body', textScale);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}>
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { fontSize, fontWeight, color: colors.text },
          ]}
        />
        {unit && (
          <Text color="muted" aria-hidden>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.m,
    fontVariant: ['tabular-nums'],
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
