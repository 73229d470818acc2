export interface PeriodicTask {
  /** Cancels further runs and waits for the one in progress. */
  stop(): Promise<void>;
}

interface PeriodicTaskOptions {
  intervalMs: number;
  run: () => Promise<void>;
  onError: (error: unknown) => void;
}

/** Calls `run` now, and again `intervalMs` after each run ends, so that runs never overlap. */
export function startPeriodicTask({ intervalMs, run, onError }: PeriodicTaskOptions): PeriodicTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    await run().catch(onError);
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, intervalMs);
  }

  return {
    async stop() {
      await currentRun;
      clearTimeout(timer);
    },
  };
}
