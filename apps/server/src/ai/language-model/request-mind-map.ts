import type { MindMapRequest, MindMapResponse } from '@earmark/contract/mind-maps';
import { z } from 'zod';

import { flattenMindMap } from '../text-analysis/mind-map/mind-map-nodes';
import type { GenerationOptions } from '../text-analysis/text-engine';
import type { LanguageModelSettings } from './chat-client';
import { createTranscriptLines, generateInChunks, type InputLine } from './chunked-generation';
import {
  CITATION_INSTRUCTIONS,
  citedGroupSchema,
  mergeGroups,
  resolveCitations,
} from './cited-lines';

function createMindMapPrompt(language: string) {
  return {
    instructions: [
      `List the topics for a mind map, in the language with ISO code "${language}".`,
      CITATION_INSTRUCTIONS,
      'Shape: {"topics": [{"title": a noun phrase of up to 4 words, "notes": [1 to 4 NOTE]}]}',
      'Give at most 5 topics, in spoken order. A note has at most 10 words.',
    ].join('\n'),
    replySchema: z.object({ topics: z.array(citedGroupSchema) }),
  };
}

function getStartMs(line: InputLine | undefined): number {
  return line?.segments[0]?.startMs ?? 0;
}

export async function requestMindMap(
  settings: LanguageModelSettings,
  { title, language, segments }: MindMapRequest,
  options?: GenerationOptions,
): Promise<MindMapResponse> {
  const prompt = createMindMapPrompt(language);
  const results = await generateInChunks(
    settings,
    prompt,
    createTranscriptLines(segments),
    options,
  );
  const topics = results
    .flatMap((result) =>
      result.reply.topics.map((topic) => ({
        title: topic.title,
        lines: resolveCitations(topic.notes, result).toSorted(
          (left, right) => getStartMs(left) - getStartMs(right),
        ),
      })),
    )
    .toSorted((left, right) => getStartMs(left.lines[0]) - getStartMs(right.lines[0]));

  const branches = mergeGroups(topics)
    .filter((topic) => topic.title !== '')
    .map((topic) => {
      const children = topic.lines.map((line) => ({
        label: line.text,
        segmentId: line.segments[0]?.id,
      }));
      return { label: topic.title, segmentId: children[0]?.segmentId, children };
    });
  return { nodes: flattenMindMap({ label: title, children: branches }) };
}
