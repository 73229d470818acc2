/** These add up to less than the 10 s within which a dead connection must be noticed. */
const PING_DELAY_MS = 2_000;
const REPLY_TIMEOUT_MS = 7_000;
const CHECK_INTERVAL_MS = 400;

interface HeartbeatOptions {
  sendPing: () => void;
  onTimeout: () => void;
}

interface Heartbeat {
  recordReply(): void;
  /** Runs on a timer. Call it on other events too, because Android stops timers in the background. */
  checkConnection(): void;
  stop(): void;
}

/** Detects a connection that has died without closing, by pinging a peer that has gone silent. */
export function startHeartbeat({ sendPing, onTimeout }: HeartbeatOptions): Heartbeat {
  let lastReplyMs = performance.now();
  let pingSentMs: number | null = null;

  function checkConnection(): void {
    const nowMs = performance.now();
    if (pingSentMs === null && nowMs - lastReplyMs >= PING_DELAY_MS) {
      pingSentMs = nowMs;
      sendPing();
    } else if (pingSentMs !== null && nowMs - pingSentMs >= REPLY_TIMEOUT_MS) {
      onTimeout();
    }
  }

  const timer = setInterval(checkConnection, CHECK_INTERVAL_MS);
  return {
    recordReply() {
      lastReplyMs = performance.now();
      pingSentMs = null;
    },
    checkConnection,
    stop: () => clearInterval(timer),
  };
}
