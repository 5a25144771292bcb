import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Column, Footnote, Inline } from './layout';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Inline role="alert">
      <Icon shape={CircleAlert} color="redText" size={18} />
      <Text variant="secondary" color="redText" strong>
        {message}
      </Text>
    </Inline>
  );
}

/** A control with its label above, and its error or hint beside it. */
export const Field = ({ label, hint, error, children }: FieldProps & { children: ReactNode }) => (
  <Column gap="s">
    <Text variant="secondary" strong>
      {label}
    </Text>
    {children}
    <ErrorText message={error} />
    {hint && !error && <Footnote>{hint}</Footnote>}
  </Column>
);

export const useInputStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET + 2,
    paddingHorizontal: space.m,
    gap: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.redMark, boxShadow: `0 0 0 1px ${colors.redMark}` },
}));
