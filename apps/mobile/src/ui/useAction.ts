import { useRef, useState } from 'react';
import { confirm } from './confirm';
import { useOwner } from './owner';
import { showToast } from './toast';
import { useWording } from './wording';

/** Longer than the gap between the two taps of a double tap. */
const REST_MS = 500;

/** Tells the person that a write failed. */
export function useWriteFailure(): () => void {
  const { t } = useWording();
  return () =>
    showToast({ message: t('common.notSaved'), action: { label: t('common.close'), onPress() {} } });
}

/** A write behind a button: a double tap runs it once, and a failure is shown. Pass `busy` on. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const showFailure = useWriteFailure();

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work(...args).catch(showFailure);
    setTimeout(() => {
      running.current = false;
      setBusy(false);
    }, REST_MS);
  }

  return { run, busy };
}

/** Says what was saved, and offers to take it back. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const { t } = useWording();
  const showFailure = useWriteFailure();
  const owner = useOwner();
  return (message, undo) =>
    showToast({
      message: owner ? `${owner.name}: ${message}` : message,
      action: { label: t('common.undo'), onPress: () => undo().catch(showFailure) },
    });
}

/** Asks before something is deleted for good. */
export function useConfirmDeletion(): (title: string, body: string) => Promise<boolean> {
  const { t } = useWording();
  return (title, body) =>
    confirm({
      title,
      body,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
}
