import { buttonsByTarget } from '@asthma-diary/core/reminders/notification';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { dismiss, respond, useShownNotifications } from '@/platform/notifications.web';
import { Button, IconButton, SideBySide } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { COLUMN_WIDTH, space, themedStyles } from '@/ui/theme';
import { useWording } from '@/ui/wording';

/** The newest reminder, above the screen. A page's own notifications can have no buttons. */
export function ShownReminders() {
  const { t } = useWording();
  const styles = useStyles();
  const shown = useShownNotifications().at(-1);
  if (!shown) return null;
  return (
    <View role="alert" style={styles.bar}>
      <View style={styles.column}>
        <Notice
          icon={Bell}
          title={shown.title}
          body={shown.body}
          action={<IconButton icon={X} label={t('common.close')} onPress={() => dismiss(shown.id)} />}
        >
          <SideBySide narrowest={80}>
            {(['open', ...buttonsByTarget[shown.target.type]] as const).map((action) => (
              <Button
                key={action}
                compact
                look="surface"
                label={t(`reminders.action.${action}`)}
                onPress={() => respond(shown, action)}
              />
            ))}
          </SideBySide>
        </Notice>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.background, alignItems: 'center' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, padding: space.s },
}));
