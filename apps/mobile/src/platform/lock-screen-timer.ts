export interface LockScreenTimerContent {
  title: string;
  statusLabel: string;
  durationMs: number;
  /** While true, the system counts up from `durationMs` for two minutes after each update. */
  isRunning: boolean;
}

export interface LockScreenTimer {
  /** Shows the timer, or updates the one that is showing. */
  showTimer(content: LockScreenTimerContent): Promise<void>;
  /** Also removes a timer that a killed process left behind. */
  hideTimer(): Promise<void>;
}
