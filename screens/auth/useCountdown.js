import { useEffect, useState } from "react";

/** Reads the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds) {
  const [startMs, setStartMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startMs) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, startMs]);

  function restartCountdown() {
    setStartMs(Date.now());
    setElapsedSeconds(0);
  }

  return {
    remainingSeconds: durationSeconds - elapsedSeconds,
    restartCountdown,
  };
}
