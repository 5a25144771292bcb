import { type ErrorBoundaryProps, router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconShape } from '@/ui/Icon';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { EmergencyLink } from '../emergency/EmergencyLink';

interface Props {
  icon?: IconShape;
  title: string;
  body?: string;
  children?: ReactNode;
}

/** Stands in for the diary when it cannot be shown. The emergency screen stays one tap away. */
export function Trouble({ icon = CircleAlert, ...state }: Props) {
  const { t } = useWording();
  return (
    <Screen top title={t('common.appName')} action={<EmergencyLink />}>
      <Card>
        <EmptyState icon={icon} {...state} />
      </Card>
    </Screen>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps) {
  const { t } = useWording();
  return (
    <Trouble title={t('diary.crashed.title')} body={t('diary.crashed.body')}>
      <Button label={t('common.tryAgain')} onPress={retry} />
    </Trouble>
  );
}

export function NotFound() {
  const { t } = useWording();
  return (
    <Trouble icon={Compass} title={t('diary.notFound.title')}>
      <Button label={t('diary.notFound.home')} onPress={() => router.replace('/')} />
    </Trouble>
  );
}
