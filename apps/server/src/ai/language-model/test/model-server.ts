import Fastify from 'fastify';
import { onTestFinished } from 'vitest';

/** Splits into at most four letters or one other character, a little finer than real tokenizers. */
const TOKEN_PATTERN = / ?[a-z]{1,4}|./gis;

export interface ReceivedPrompt {
  /** The text that the model saw, after any truncation. */
  text: string;
  lines: { number: number; text: string }[];
}

interface ChatRequestBody {
  model: string;
  max_tokens: number;
  messages: { content: string }[];
}

export interface ModelServerOptions {
  program?: 'llama.cpp' | 'ollama';
  contextTokens?: number;
  /** Plays the model. A string is sent as it is, and any other value as JSON. */
  writeReply: (prompt: ReceivedPrompt) => unknown;
}

export const MODEL_NAME = 'test-model';

/**
 * Starts a loopback chat server for one test. As llama.cpp, it refuses an oversized prompt with
 * 400 `exceed_context_size_error`; as Ollama, it drops the start of the prompt without an error.
 */
export async function startModelServer({
  program = 'llama.cpp',
  contextTokens = 4096,
  writeReply,
}: ModelServerOptions) {
  const requestBodies: ChatRequestBody[] = [];
  const statistics = { oversizedPromptCount: 0 };
  const server = Fastify({ forceCloseConnections: true });

  server.post<{ Body: ChatRequestBody }>('/v1/chat/completions', async ({ body }, reply) => {
    requestBodies.push(body);
    if (program === 'ollama' && body.model !== MODEL_NAME) {
      return reply.code(404).send({ error: { message: `model "${body.model}" not found` } });
    }
    const promptTokens =
      body.messages
        .map(({ content }) => content)
        .join('\n')
        .match(TOKEN_PATTERN) ?? [];
    if (promptTokens.length > contextTokens) {
      statistics.oversizedPromptCount += 1;
      if (program === 'llama.cpp') {
        const message = 'the request exceeds the available context size';
        return reply
          .code(400)
          .send({ error: { code: 400, type: 'exceed_context_size_error', message } });
      }
    }

    const visibleTokens = promptTokens.slice(-contextTokens);
    const text = visibleTokens.join('');
    const lines = [...text.matchAll(/^\[(\d+)\] (.*)$/gm)].map((match) => ({
      number: Number(match[1]),
      text: match[2],
    }));
    const output = await writeReply({ text, lines });
    const outputTokens =
      (typeof output === 'string' ? output : JSON.stringify(output)).match(TOKEN_PATTERN) ?? [];
    return {
      choices: [
        {
          message: { role: 'assistant', content: outputTokens.slice(0, body.max_tokens).join('') },
          finish_reason: outputTokens.length > body.max_tokens ? 'length' : 'stop',
        },
      ],
      usage: { prompt_tokens: visibleTokens.length },
    };
  });

  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { settings: { baseUrl, model: MODEL_NAME, contextTokens }, requestBodies, statistics };
}
