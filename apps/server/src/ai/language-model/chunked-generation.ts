import { sortSegments } from '@earmark/contract/retrieval-ranking';
import type { SourceSegment } from '@earmark/contract/segments';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import type { GenerationOptions } from '../text-analysis/text-engine';
import { type ChatPrompt, type LanguageModelSettings, requestReply } from './chat-client';
import { LanguageModelError } from './language-model-error';
import { estimateTokenCount, getMaxInputTokenCount } from './token-budget';

/** Up to 400 characters, ending at a space if there is one; such a line fits the smallest context. */
const LINE_TEXT_PATTERN = /.{1,400}(?: |$)|.{400}/gu;
const LINE_NUMBER_TOKEN_COUNT = 7;

/** A line of a prompt, with the segments that a citation of its number refers to. */
export interface InputLine {
  text: string;
  segments: SourceSegment[];
}

export interface ChunkResult<Reply> {
  reply: Reply;
  /** Returns the segments behind the 1-based `lineNumbers`, ignoring numbers outside the chunk. */
  getCitedSegments: (lineNumbers: number[]) => SourceSegment[];
}

export function createTranscriptLines(segments: SourceSegment[]): InputLine[] {
  return sortSegments(segments).flatMap((segment) => {
    const speakerLabel = normalizeSingleLine(segment.speakerLabel);
    const parts = normalizeSingleLine(segment.text).match(LINE_TEXT_PATTERN) ?? [];
    return parts.map((part) => ({
      text: speakerLabel ? `${speakerLabel}: ${part.trim()}` : part.trim(),
      segments: [segment],
    }));
  });
}

function splitIntoChunks(lines: InputLine[], maxTokenCount: number): InputLine[][] {
  const chunks: InputLine[][] = [];
  let chunkTokenCount = 0;
  for (const line of lines) {
    const tokenCount = estimateTokenCount(line.text) + LINE_NUMBER_TOKEN_COUNT;
    const chunk = chunks.at(-1);
    if (chunk && chunkTokenCount + tokenCount <= maxTokenCount) {
      chunk.push(line);
      chunkTokenCount += tokenCount;
    } else {
      chunks.push([line]);
      chunkTokenCount = tokenCount;
    }
  }
  return chunks;
}

/** Halves the chunk when the server's real context turns out to be too small for it. */
async function generateForChunk<Reply>(
  settings: LanguageModelSettings,
  prompt: ChatPrompt<Reply>,
  chunk: InputLine[],
  signal?: AbortSignal,
): Promise<ChunkResult<Reply>[]> {
  const input = chunk.map(({ text }, index) => `[${index + 1}] ${text}`).join('\n');
  const getCitedSegments = (lineNumbers: number[]) => [
    ...new Set(lineNumbers.flatMap((lineNumber) => chunk[lineNumber - 1]?.segments ?? [])),
  ];
  try {
    return [
      { reply: await requestReply(settings, { ...prompt, input, signal }), getCitedSegments },
    ];
  } catch (error) {
    const isTooLarge = error instanceof LanguageModelError && error.reason === 'context_exceeded';
    if (!isTooLarge || chunk.length === 1) {
      throw error;
    }
    const middleIndex = Math.ceil(chunk.length / 2);
    return [
      ...(await generateForChunk(settings, prompt, chunk.slice(0, middleIndex), signal)),
      ...(await generateForChunk(settings, prompt, chunk.slice(middleIndex), signal)),
    ];
  }
}

/** Sends every line to the model, in as many sequential requests as its context requires. */
export async function generateInChunks<Reply>(
  settings: LanguageModelSettings,
  prompt: ChatPrompt<Reply>,
  lines: InputLine[],
  { signal, onProgress }: GenerationOptions = {},
): Promise<ChunkResult<Reply>[]> {
  const maxTokenCount = getMaxInputTokenCount(settings.contextTokens, prompt.instructions);
  const chunks = splitIntoChunks(lines, maxTokenCount);
  const results: ChunkResult<Reply>[] = [];
  for (const [chunkIndex, chunk] of chunks.entries()) {
    onProgress?.(Math.floor((100 * chunkIndex) / chunks.length));
    results.push(...(await generateForChunk(settings, prompt, chunk, signal)));
  }
  return results;
}
