import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

/** Counts down against the clock, so that time spent in the mail app counts too. */
export function useCountdown(initialSec: number) {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSec * 1000);
  const [remainingSec, setRemainingSec] = useState(initialSec);

  useEffect(() => {
    const interval = setInterval(() => {
      setRemainingSec(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadlineMs]);

  function restartCountdown(durationSec: number) {
    setDeadlineMs(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }

  return { remainingSec, restartCountdown };
}
