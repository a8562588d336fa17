import { useEffect, useState } from "react";

/**
 * The seconds left of `durationSeconds` from `startMs`. It reads the clock,
 * because timers pause while the user is in their mail app.
 */
export function useCountdown(startMs, durationSeconds) {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.round((nowMs - startMs) / 1000));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return durationSeconds - elapsedSeconds;
}
