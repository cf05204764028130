import { useRef, useState } from 'react';
import type { Locality } from '../species/choices';
import { createPointLocality } from '../species/locality';
import { useAppDispatch } from '../store/hooks';
import { locateDevice } from '../store/locationSlice';
import { useGuide } from './GuideProvider';

export type LocalityRequestStatus = 'idle' | 'pending' | 'denied' | 'unavailable' | 'outside_region';

export interface LocalityRequest {
  status: LocalityRequestStatus;
  start(): Promise<void>;
  /** Hides a failure, and ignores the result of a pending request. */
  reset(): void;
}

/** Turns a new fix into a locality. `onResolve` receives `null` when the fix is outside the guide's region. */
export function useLocalityRequest(onResolve: (locality: Locality | null) => void): LocalityRequest {
  const dispatch = useAppDispatch();
  const { geography } = useGuide().catalog;
  const [status, setStatus] = useState<LocalityRequestStatus>('idle');
  const latestRequestId = useRef(0);

  async function start(): Promise<void> {
    const requestId = ++latestRequestId.current;
    setStatus('pending');
    const result = await dispatch(locateDevice());
    if (requestId !== latestRequestId.current) {
      return;
    }
    if (result.status !== 'found') {
      setStatus(result.status);
      return;
    }
    const locality = createPointLocality(geography, [result.fix.longitude, result.fix.latitude], 'fix');
    setStatus(locality ? 'idle' : 'outside_region');
    onResolve(locality);
  }

  function reset(): void {
    latestRequestId.current++;
    setStatus('idle');
  }

  return { status, start, reset };
}
