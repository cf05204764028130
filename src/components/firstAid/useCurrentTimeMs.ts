import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 10_000;

/** The current time, refreshed often enough for a display in minutes. */
export function useCurrentTimeMs(): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTimeMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return currentTimeMs;
}
