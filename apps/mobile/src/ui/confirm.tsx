import { Alert } from 'react-native';
import type { Question } from './confirm.types';

/** Asks with the system's own dialog. True if the person agreed. */
export const confirm = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
}: Question): Promise<boolean> =>
  new Promise((answer) =>
    Alert.alert(
      title,
      body,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );

export const ConfirmHost = () => null;
