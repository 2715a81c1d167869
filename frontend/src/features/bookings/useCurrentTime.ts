import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Epoch milliseconds, updated often enough for slots to expire while a screen stays open. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
