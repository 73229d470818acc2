import { askRequestSchema, type AskResponse } from '@earmark/contract/answers';
import { mindMapRequestSchema, type MindMapResponse } from '@earmark/contract/mind-maps';
import { summaryRequestSchema, type SummaryResponse } from '@earmark/contract/summaries';
import { z } from 'zod';

import type { GenerationOptions, TextEngine } from './text-engine';

/** A call of the text engine as JSON, so that a job can store it. */
export const textTaskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('summary'), request: summaryRequestSchema }),
  z.object({ kind: z.literal('mindMap'), request: mindMapRequestSchema }),
  z.object({ kind: z.literal('answer'), request: askRequestSchema }),
]);
export type TextTask = z.infer<typeof textTaskSchema>;

export function runTextTask(
  engine: TextEngine,
  task: TextTask,
  options?: GenerationOptions,
): Promise<SummaryResponse | MindMapResponse | AskResponse> {
  switch (task.kind) {
    case 'summary':
      return engine.generateSummary(task.request, options);
    case 'mindMap':
      return engine.generateMindMap(task.request, options);
    case 'answer':
      return engine.answerQuestion(task.request, options);
  }
}
