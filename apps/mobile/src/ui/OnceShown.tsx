import { type ReactNode, useDeferredValue } from 'react';

/** For what lies below the fold: it is drawn, and drawn anew, only after all else is on screen. */
export const OnceShown = ({ after, children }: { after: boolean; children: ReactNode }) =>
  useDeferredValue(after ? children : null, null);
