import { resolve } from 'node:path';

import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;
const MIN_LLM_CONTEXT_TOKENS = 2_048;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'] as const;

type Environment = Record<string, string | undefined>;

/** Reports a setting or prerequisite that the operator must fix; its message says how. */
export class ConfigurationError extends Error {}

const directorySchema = z.string('must be set to a directory').transform((path) => resolve(path));

const trustedProxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges or "loopback", separated by commas',
);

const modelEnvironmentSchema = z.object({ MODEL_DIRECTORY: directorySchema });

const workerEnvironmentSchema = modelEnvironmentSchema.extend({
  DATABASE_URL: z.string('must be a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  UPLOAD_DIRECTORY: directorySchema,
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
});

const serverEnvironmentSchema = workerEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an e-mail address').includes('@'),
  AUTH_SECRET: z
    .string(`must be a random string of at least ${MIN_AUTH_SECRET_LENGTH} characters`)
    .min(MIN_AUTH_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(trustedProxySchema))
    .default([]),
  CLIENT_CODE_LIMIT: z.coerce.number('must be a positive integer').int().positive().default(60),
  RUN_WORKER: z.stringbool('must be true or false').default(true),
  OPERATOR_NAME: z.string().optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
});

const languageModelEnvironmentSchema = z.object({
  LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  LLM_MODEL: z.string('must name a model of the server at LLM_BASE_URL'),
  LLM_CONTEXT_TOKENS: z.coerce
    .number(`must be an integer of at least ${MIN_LLM_CONTEXT_TOKENS}`)
    .int()
    .min(MIN_LLM_CONTEXT_TOKENS),
});

/** Parses `environment`, in which a blank variable counts as unset. Messages hold no values. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const result = schema.safeParse(Object.fromEntries(entries.filter(([, value]) => value)));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new ConfigurationError(lines.join('\n'));
  }
  return result.data;
}

export function readLanguageModelConfiguration(environment: Environment) {
  const names = Object.keys(languageModelEnvironmentSchema.shape);
  if (names.every((name) => !environment[name]?.trim())) {
    return undefined;
  }
  const values = parseEnvironment(languageModelEnvironmentSchema, environment);
  return {
    baseUrl: values.LLM_BASE_URL,
    model: values.LLM_MODEL,
    contextTokens: values.LLM_CONTEXT_TOKENS,
  };
}

export function readModelDirectory(environment: Environment): string {
  return parseEnvironment(modelEnvironmentSchema, environment).MODEL_DIRECTORY;
}

export function readWorkerConfiguration(environment: Environment) {
  const values = parseEnvironment(workerEnvironmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    modelDirectory: values.MODEL_DIRECTORY,
    uploadDirectory: values.UPLOAD_DIRECTORY,
    logLevel: values.LOG_LEVEL,
    languageModel: readLanguageModelConfiguration(environment),
  };
}
export type WorkerConfiguration = ReturnType<typeof readWorkerConfiguration>;

export function readServerConfiguration(environment: Environment) {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    ...readWorkerConfiguration(environment),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    authSecret: values.AUTH_SECRET,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    clientCodeLimit: values.CLIENT_CODE_LIMIT,
    runsWorker: values.RUN_WORKER,
    operatorName: values.OPERATOR_NAME,
    contactEmail: values.CONTACT_EMAIL ?? values.MAIL_FROM,
  };
}
export type ServerConfiguration = ReturnType<typeof readServerConfiguration>;
