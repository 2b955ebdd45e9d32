const TICK_INTERVAL_MS = 250;

/** Longer than the one second to which browsers throttle the timers of a hidden tab. */
const SUSPENSION_THRESHOLD_MS = 3_000;

interface SuspensionDetector {
  /** When timers last resumed after a pause; 0 if they have not paused. */
  getLastResumeTime: () => number;
  stop: () => void;
}

/** Detects that the process was suspended, as by a locked phone or a closed laptop. */
export function startSuspensionDetector(getTime: () => number): SuspensionDetector {
  let lastTickTime = getTime();
  let lastResumeTime = 0;

  function getLastResumeTime(): number {
    const now = getTime();
    if (now - lastTickTime > SUSPENSION_THRESHOLD_MS) lastResumeTime = now;
    lastTickTime = now;
    return lastResumeTime;
  }

  const timer = setInterval(getLastResumeTime, TICK_INTERVAL_MS);
  return { getLastResumeTime, stop: () => clearInterval(timer) };
}
