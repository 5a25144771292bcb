import { useQuery } from '@tanstack/react-query';
import { Camera, PermissionStatus } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { AppState, Linking, Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useWording } from '@/ui/wording';
import { queryClient } from '../shell/queryClient';

const queryKey = ['camera-permission'];

// It is changed in the system's settings, while the app waits.
AppState.addEventListener('change', () => void queryClient.invalidateQueries({ queryKey }));

export const useCameraPermission = () =>
  useQuery({ queryKey, queryFn: Camera.getCameraPermissionsAsync, staleTime: 0 }).data;

export const useCameraDenied = (): boolean => useCameraPermission()?.status === PermissionStatus.DENIED;

export async function askForCamera(): Promise<boolean> {
  const permission = await Camera.requestCameraPermissionsAsync();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, permission);
  return permission.granted;
}

export function CameraDeniedNotice() {
  const { t } = useWording();
  const canAskAgain = useCameraPermission()?.canAskAgain;
  return (
    <Notice tone="quiet" icon={CameraOff} title={t('packs.denied.title')} body={t('packs.denied.body')}>
      {/* A page cannot open the browser's settings. */}
      {Platform.OS !== 'web' && (
        <Button
          compact
          look="surface"
          label={t('packs.denied.allow')}
          onPress={canAskAgain ? askForCamera : Linking.openSettings}
        />
      )}
    </Notice>
  );
}
