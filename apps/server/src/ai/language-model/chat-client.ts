import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import { LanguageModelError } from './language-model-error';
import { getMaxReplyTokenCount, isPromptTruncated } from './token-budget';

/** A model on a CPU writes a few tokens a second. */
const COMPLETION_TIMEOUT_MS = 30 * 60 * 1000;
const MAX_RESPONSE_SIZE_BYTES = 4 * 1024 ** 2;
/** A retry at temperature 0 would repeat the invalid reply. */
const RETRY_TEMPERATURE = 0.4;

export interface LanguageModelSettings {
  baseUrl: string;
  model: string;
  contextTokens: number;
}

export interface ChatPrompt<Reply> {
  /** Describes the reply's shape too, because llama.cpp does not show the schema to the model. */
  instructions: string;
  replySchema: z.ZodType<Reply>;
}

interface ChatRequest<Reply> extends ChatPrompt<Reply> {
  input: string;
  signal?: AbortSignal;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], choiceSchema),
  usage: z.object({ prompt_tokens: z.number() }).nullish(),
});

const contextErrorSchema = z.object({
  error: z.object({ type: z.literal('exceed_context_size_error') }),
});

function getCompletionsUrl(baseUrl: string): string {
  return `${baseUrl.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;
}

/** Replaces an axios error, which carries the prompt in `config.data`, with one that is safe to log. */
function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (contextErrorSchema.safeParse(error.response?.data).success) {
    return new LanguageModelError(
      'context_exceeded',
      'The prompt exceeds the context size of the language model server; check LLM_CONTEXT_TOKENS',
    );
  }
  const cause = error.response ? `HTTP ${error.response.status}` : (error.code ?? error.name);
  return new LanguageModelError(
    'request_failed',
    `The language model request failed with ${cause}; check LLM_BASE_URL and LLM_MODEL`,
  );
}

function parseReply<Reply>(content: string, replySchema: z.ZodType<Reply>): Reply {
  // Reasoning models put a <think> block first, and some models wrap JSON in a code fence.
  const answer = content.split('</think>').at(-1) ?? '';
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    return replySchema.parse(JSON.parse(json));
  } catch (error) {
    const problem = error instanceof SyntaxError ? 'is not JSON' : 'does not match the schema';
    throw new LanguageModelError('invalid_reply', `The language model's reply ${problem}`);
  }
}

async function requestCompletion<Reply>(
  { baseUrl, model, contextTokens }: LanguageModelSettings,
  { instructions, input, replySchema, signal }: ChatRequest<Reply>,
  temperature: number,
): Promise<Reply> {
  const body = {
    model,
    temperature,
    stream: false,
    max_tokens: getMaxReplyTokenCount(contextTokens),
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: input },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(replySchema) },
    },
  };
  const response = await axios
    .post<unknown>(getCompletionsUrl(baseUrl), body, {
      signal,
      timeout: COMPLETION_TIMEOUT_MS,
      maxContentLength: MAX_RESPONSE_SIZE_BYTES,
      // Transcripts go to the configured host only.
      proxy: false,
      maxRedirects: 0,
    })
    .catch((error: unknown) => {
      signal?.throwIfAborted();
      throw convertRequestError(error);
    });

  const completion = completionSchema.safeParse(response.data).data;
  if (!completion) {
    throw new LanguageModelError('invalid_reply', 'LLM_BASE_URL did not return a chat completion');
  }
  const [choice] = completion.choices;
  if (choice.finish_reason === 'length') {
    throw new LanguageModelError(
      'context_exceeded',
      `The language model's reply was cut off at max_tokens ${body.max_tokens}`,
    );
  }
  // Ollama truncates an oversized prompt without an error; only the token count shows it.
  const promptTokenCount = completion.usage?.prompt_tokens ?? 0;
  if (isPromptTruncated(`${instructions}\n${input}`, promptTokenCount)) {
    throw new LanguageModelError(
      'context_exceeded',
      `The language model server truncated the prompt to ${promptTokenCount} tokens; check LLM_CONTEXT_TOKENS`,
    );
  }
  return parseReply(choice.message.content ?? '', replySchema);
}

/** Returns the model's validated reply, asking a second time if the first reply is invalid. */
export async function requestReply<Reply>(
  settings: LanguageModelSettings,
  request: ChatRequest<Reply>,
): Promise<Reply> {
  try {
    return await requestCompletion(settings, request, 0);
  } catch (error) {
    if (error instanceof LanguageModelError && error.reason === 'invalid_reply') {
      return requestCompletion(settings, request, RETRY_TEMPERATURE);
    }
    throw error;
  }
}
