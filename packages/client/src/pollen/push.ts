import type { BodyOf } from '@asthma-diary/core/api/endpoint';
import { pollenApi } from '@asthma-diary/core/api/pollen';
import type { Auth } from '../account/auth';
import type { Store } from '../store/store';

const PUSH_NOTE = 'pollen/pushed';

/** Whether the server pushes alerts to this device. Offline, its last answer stands. */
export async function registerForPush(
  store: Store,
  auth: Auth,
  device: () => Promise<BodyOf<typeof pollenApi.setPushToken>>,
): Promise<boolean> {
  if (!auth.signIn()) return false;
  const wasPushed = (await store.note<boolean>(PUSH_NOTE)) ?? false;
  try {
    const body = await device();
    if (!body.token && !wasPushed) return false;
    const { pushes } = await auth.call(pollenApi.setPushToken, body);
    if (pushes !== wasPushed) await store.setNote(PUSH_NOTE, pushes);
    return pushes;
  } catch {
    return wasPushed;
  }
}
