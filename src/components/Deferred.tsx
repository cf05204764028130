import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a background render after the first paint, for content that starts below the fold. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
