import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { createDiscussionLines, createSegments } from '../text-analysis/test/transcripts';
import { createTranscriptLines, generateInChunks } from './chunked-generation';
import { type ReceivedPrompt, startModelServer } from './test/model-server';

const PROMPT = {
  instructions: 'List the line numbers.',
  replySchema: z.object({ numbers: z.array(z.number()) }),
};
const SEGMENTS = createSegments(createDiscussionLines(600));
const LINES = createTranscriptLines(SEGMENTS);

function listVisibleLines({ lines }: ReceivedPrompt) {
  return { numbers: lines.map(({ number }) => number) };
}

async function listSegmentsRead(settings: Parameters<typeof generateInChunks>[0]) {
  const results = await generateInChunks(settings, PROMPT, LINES);
  return results.flatMap(({ reply, getCitedSegments }) => getCitedSegments(reply.numbers));
}

describe.each(['llama.cpp', 'ollama'] as const)('%s', (program) => {
  test('reads a long transcript whole, in prompts that fit the context', async () => {
    const { settings, statistics } = await startModelServer({
      program,
      writeReply: listVisibleLines,
    });

    expect(await listSegmentsRead(settings)).toEqual(SEGMENTS);
    expect(statistics.oversizedPromptCount).toBe(0);
  });

  test('reads it whole when the context is smaller than configured', async () => {
    const { settings } = await startModelServer({ program, writeReply: listVisibleLines });

    expect(await listSegmentsRead({ ...settings, contextTokens: 32_768 })).toEqual(SEGMENTS);
  });
});

test('splits a chunk whose reply is cut off at max_tokens', async () => {
  const { settings } = await startModelServer({
    writeReply: (prompt) => ({ ...listVisibleLines(prompt), copiedText: prompt.text }),
  });

  expect(await listSegmentsRead(settings)).toEqual(SEGMENTS);
});

test('reports rising progress', async () => {
  const { settings } = await startModelServer({ writeReply: listVisibleLines });
  const percents: number[] = [];

  await generateInChunks(settings, PROMPT, LINES.slice(0, 120), {
    onProgress: (percent) => percents.push(percent),
  });

  expect(percents).toEqual([0, 50]);
});

test.each([
  ['with spaces', 'word '.repeat(2000).trim(), ' '],
  ['without spaces', '字'.repeat(9999), ''],
])('splits a very long segment %s without losing text', (_description, text, separator) => {
  const lines = createTranscriptLines([{ ...SEGMENTS[0], speakerLabel: '', text }]);

  expect(Math.max(...lines.map((line) => line.text.length))).toBeLessThanOrEqual(400);
  expect(lines.map((line) => line.text).join(separator)).toBe(text);
});
