import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Calls `close` and exits on a termination signal or an uncaught error. */
export function registerShutdown(logger: Logger, close: () => Promise<void>): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) {
      logger.fatal({ err }, 'Shutting down after an uncaught error');
    } else {
      logger.info({ signal }, 'Shutting down');
    }
    await close();
  });
}
