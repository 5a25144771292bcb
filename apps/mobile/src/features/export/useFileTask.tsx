import type { OnProgress } from '@asthma-diary/exchange/bytes/source';
import { describeProblem, Refusal } from '@asthma-diary/exchange/problems';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Progress } from '@/ui/Progress';
import { useWording } from '@/ui/wording';

/** How long the work may hold up the screen and the Cancel button. */
const DRAW_EVERY_MS = 80;

class Cancelled extends Error {}

export interface TaskTools {
  code: typeof import('./exchangeCode');
  /** Shows the progress bar with this label. Pass the result on as `onProgress`. */
  begin(label: string): OnProgress;
}

/** Long work on a file, one at a time, with progress and Cancel. Leaving the screen cancels it too. */
export function useFileTask() {
  const wording = useWording();
  const [progress, setProgress] = useState<{ label: string; share: number }>();
  const [failure, setFailure] = useState<string>();
  const running = useRef<{ cancelled: boolean }>(undefined);

  const cancel = useRef(() => {
    if (running.current) running.current.cancelled = true;
  }).current;
  useEffect(() => cancel, [cancel]);

  function begin(label: string): OnProgress {
    let drawnAt = performance.now();
    setProgress({ label, share: 0 });
    return async (share) => {
      if (performance.now() - drawnAt > DRAW_EVERY_MS) {
        setProgress({ label, share });
        await new Promise((drawn) => setTimeout(drawn));
        drawnAt = performance.now();
      }
      if (running.current?.cancelled) throw new Cancelled();
    };
  }

  /** `otherFailure` is shown for an error that names no cause of its own. */
  async function run(otherFailure: string, work: (tools: TaskTools) => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = { cancelled: false };
    setFailure(undefined);
    try {
      await work({ code: await import('./exchangeCode'), begin });
    } catch (error) {
      if (error instanceof Refusal) setFailure(describeProblem(error.problem, wording));
      else if (!(error instanceof Cancelled)) setFailure(otherFailure);
    }
    running.current = undefined;
    setProgress(undefined);
  }

  /** The screen's buttons, or the progress in their place. */
  const around = (buttons: ReactNode): ReactNode =>
    progress ? (
      <>
        <Progress {...progress} />
        <Button look="tinted" label={wording.t('common.cancel')} onPress={cancel} />
      </>
    ) : (
      <>
        <ErrorText message={failure} />
        {buttons}
      </>
    );

  return { run, around };
}
