import type { AskRequest, AskResponse } from '@earmark/contract/answers';
import { z } from 'zod';

import { renderAnswer } from '../text-analysis/answer/render-answer';
import type { GenerationOptions } from '../text-analysis/text-engine';
import type { LanguageModelSettings } from './chat-client';
import { createTranscriptLines, generateInChunks } from './chunked-generation';
import {
  CITATION_INSTRUCTIONS,
  citedLineSchema,
  removeDuplicateLines,
  resolveCitations,
} from './cited-lines';

function createAnswerPrompt(question: string) {
  return {
    instructions: [
      'Answer the question directly, in its language, in one to three short sentences.',
      CITATION_INSTRUCTIONS,
      'Shape: {"answer": [NOTE]}, best first. It is empty if the lines do not answer the question.',
      `Question: ${question}`,
    ].join('\n'),
    replySchema: z.object({ answer: z.array(citedLineSchema) }),
  };
}

export async function requestAnswer(
  settings: LanguageModelSettings,
  { question, segments }: AskRequest,
  options?: GenerationOptions,
): Promise<AskResponse> {
  const prompt = createAnswerPrompt(question);
  const results = await generateInChunks(
    settings,
    prompt,
    createTranscriptLines(segments),
    options,
  );
  const lines = results.flatMap((result) => resolveCitations(result.reply.answer, result));
  return renderAnswer(removeDuplicateLines(lines));
}
