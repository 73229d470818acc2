import { availableParallelism } from 'node:os';

import { askResponseSchema } from '@earmark/contract/answers';
import { mindMapResponseSchema } from '@earmark/contract/mind-maps';
import { outlineResponseSchema } from '@earmark/contract/outlines';
import type { SourceSegment } from '@earmark/contract/segments';
import { summaryResponseSchema } from '@earmark/contract/summaries';
import { Piscina } from 'piscina';

import type { TextEngine } from './text-engine';

/** About an hour of speech. */
const MAX_SHORT_REQUEST_TEXT_LENGTH = 60_000;
const IDLE_THREAD_TIMEOUT_MS = 60_000;

type ThreadExportName =
  'generateSummary' | 'generateMindMap' | 'generateOutline' | 'answerQuestion';

interface ThreadRequest {
  segments: SourceSegment[];
}

function createThreadPool(minThreads: number): Piscina<ThreadRequest, unknown> {
  const pool = new Piscina<ThreadRequest, unknown>({
    filename: new URL('./thread-entry.js', import.meta.url).href,
    minThreads,
    maxThreads: Math.max(minThreads, Math.ceil(availableParallelism() / 2)),
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  });
  // Without a listener, the failure of an idle thread would end the process.
  pool.on('error', (error: Error) => process.emitWarning(error));
  return pool;
}

/**
 * Returns the engine that needs no language model. Long transcripts have their own thread pool, so
 * short requests never queue behind them. Each pool keeps `warmThreadCount` threads loaded.
 */
export function createBuiltInTextEngine({ warmThreadCount = 1 } = {}): TextEngine {
  const shortRequestPool = createThreadPool(warmThreadCount);
  const longRequestPool = createThreadPool(warmThreadCount);

  function runInThread(name: ThreadExportName, request: ThreadRequest): Promise<unknown> {
    const textLength = request.segments.reduce((total, { text }) => total + text.length, 0);
    const pool = textLength > MAX_SHORT_REQUEST_TEXT_LENGTH ? longRequestPool : shortRequestPool;
    return pool.run(request, { name });
  }

  return {
    isLongRunning: false,
    async generateSummary(request) {
      return summaryResponseSchema.parse(await runInThread('generateSummary', request));
    },
    async generateMindMap(request) {
      return mindMapResponseSchema.parse(await runInThread('generateMindMap', request));
    },
    async generateOutline(request) {
      return outlineResponseSchema.parse(await runInThread('generateOutline', request));
    },
    async answerQuestion(request) {
      return askResponseSchema.parse(await runInThread('answerQuestion', request));
    },
    async close() {
      await Promise.all([shortRequestPool.destroy(), longRequestPool.destroy()]);
    },
  };
}
