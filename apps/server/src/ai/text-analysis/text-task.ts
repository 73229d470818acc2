import type { AskRequest, AskResponse } from '@earmark/contract/answers';
import type { MindMapRequest, MindMapResponse } from '@earmark/contract/mind-maps';
import type { SummaryRequest, SummaryResponse } from '@earmark/contract/summaries';

import type { GenerationOptions, TextEngine } from './text-engine';

/** A call of the text engine as JSON, so that a job can store it. */
export type TextTask =
  | { kind: 'summary'; request: SummaryRequest }
  | { kind: 'mindMap'; request: MindMapRequest }
  | { kind: 'answer'; request: AskRequest };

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
