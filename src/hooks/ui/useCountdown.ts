import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the seconds left of `durationSeconds`, counted from the first render. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause while the app is in the background, so each tick reads the clock.
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / TICK_INTERVAL_MS);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, TICK_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
