/** React Native's `Alert` does nothing in a browser. */
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button, SideBySide } from './Button';
import type { Question } from './confirm.types';
import { Card } from './layout';
import { Text } from './Text';
import { space, themedStyles } from './theme';

const useQuestion = create<{ asked?: Question & { answer(agreed: boolean): void } }>(() => ({}));

export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useQuestion.getState().asked?.answer(false);
    const answer = (agreed: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });

export function ConfirmHost() {
  const { asked } = useQuestion();
  const styles = useStyles();
  if (!asked) return null;
  return (
    <Modal transparent aria-label={asked.title} onRequestClose={() => asked.answer(false)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog}>
          <Card style={styles.card}>
            <Text variant="section" heading={2}>
              {asked.title}
            </Text>
            <Text color="muted">{asked.body}</Text>
            <SideBySide>
              <Button look="tinted" label={asked.cancelLabel} onPress={() => asked.answer(false)} />
              <Button
                look={asked.destructive ? 'destructive' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => asked.answer(true)}
              />
            </SideBySide>
          </Card>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.l,
    backgroundColor: colors.scrim,
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400 },
  card: { padding: space.xl - space.xs },
}));
