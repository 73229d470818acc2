import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_SEC,
  SIGN_IN_CODE_RESEND_DELAY_SEC,
} from '@earmark/contract/limits';
import { normalizeIP } from '@fastify/rate-limit';
import { secondsInHour } from 'date-fns/constants';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { verificationCodes } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { ApiError } from '../http/api-error';
import { createEmailChangeMessage, createSignInMessage } from '../mail/messages';
import type { AuthContext } from './auth-context';
import { areHashesEqual, computeHash } from './hashing';
import {
  consumeRateLimit,
  type RateLimit,
  refundRateLimit,
  resetAllRateLimits,
  resetRateLimit,
} from './rate-limits';

const MAX_ATTEMPTS_PER_CODE = 5;
const CLIENT_WINDOW_SEC = 10 * 60;
const CLIENT_ATTEMPTS_PER_CODE = 2;

const RESEND_LIMIT: RateLimit = {
  name: 'address_resend',
  maxRequestCount: 1,
  windowSec: SIGN_IN_CODE_RESEND_DELAY_SEC,
  errorCode: 'resend_too_soon',
};
const ADDRESS_SEND_LIMIT: RateLimit = {
  name: 'address_send',
  maxRequestCount: 10,
  windowSec: secondsInHour,
  errorCode: 'rate_limited',
};
const ADDRESS_VERIFY_LIMIT: RateLimit = {
  name: 'address_verify',
  maxRequestCount: 20,
  windowSec: secondsInHour,
  errorCode: 'rate_limited',
};

/** A code for sign-in, or, with `userId`, for moving that user's account to `email`. */
interface CodeSubject {
  email: string;
  userId?: string;
}

interface CodeRequest extends CodeSubject {
  clientAddress: string;
}

export interface CodeAttempt extends CodeRequest {
  code: string;
}

function hashSubject({ authSecret }: AuthContext, { email, userId = '' }: CodeSubject): string {
  return computeHash(authSecret, 'codeSubject', `${userId}:${email}`);
}

function hashCode({ authSecret }: AuthContext, subjectHash: string, code: string): string {
  return computeHash(authSecret, 'code', `${subjectHash}:${code}`);
}

function createClientLimit(name: string, maxRequestCount: number): RateLimit {
  return { name, maxRequestCount, windowSec: CLIENT_WINDOW_SEC, errorCode: 'rate_limited' };
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'That code is wrong or has expired.');
}

/** Mails a new code. If the mail is not sent, the previous code stays valid and no delay starts. */
export async function sendCode(context: AuthContext, request: CodeRequest): Promise<void> {
  const { email, userId } = request;
  const clientLimit = createClientLimit('client_send', context.clientCodeLimit);
  await consumeRateLimit(context, clientLimit, normalizeIP(request.clientAddress));
  await consumeRateLimit(context, RESEND_LIMIT, email);
  await consumeRateLimit(context, ADDRESS_SEND_LIMIT, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const createMessage = userId === undefined ? createSignInMessage : createEmailChangeMessage;
  try {
    await context.mailer.sendMail(createMessage(email, code));
  } catch (error) {
    await resetRateLimit(context, RESEND_LIMIT, email);
    await refundRateLimit(context, ADDRESS_SEND_LIMIT, email);
    throw error;
  }

  const subjectHash = hashSubject(context, request);
  const values = {
    codeHash: hashCode(context, subjectHash, code),
    attemptCount: 0,
    expiresAt: getDatabaseTime(SIGN_IN_CODE_LIFETIME_SEC),
  };
  await context.database
    .insert(verificationCodes)
    .values({ subjectHash, userId, ...values })
    .onConflictDoUpdate({ target: verificationCodes.subjectHash, set: values });
}

/** Returns the stored code hash. One statement checks and counts, so concurrent attempts add up. */
async function consumeAttempt(database: Database, subjectHash: string): Promise<string> {
  const [storedCode] = await database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        eq(verificationCodes.subjectHash, subjectHash),
        lt(verificationCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(verificationCodes.expiresAt, getDatabaseTime()),
      ),
    )
    .returning({ codeHash: verificationCodes.codeHash });
  if (!storedCode) {
    throw createInvalidCodeError();
  }
  return storedCode.codeHash;
}

/**
 * Checks `attempt.code`, then deletes the code and runs `operation` in one transaction. A code
 * therefore works once, and stays valid if `operation` fails.
 */
export async function redeemCode<Result>(
  context: AuthContext,
  attempt: CodeAttempt,
  operation: (transactionContext: AuthContext) => Promise<Result>,
): Promise<Result> {
  const maxClientAttemptCount = context.clientCodeLimit * CLIENT_ATTEMPTS_PER_CODE;
  const clientLimit = createClientLimit('client_verify', maxClientAttemptCount);
  await consumeRateLimit(context, clientLimit, normalizeIP(attempt.clientAddress));

  const subjectHash = hashSubject(context, attempt);
  const codeHash = await consumeAttempt(context.database, subjectHash);
  // Counted only against a live code, so that requests without one cannot lock an address out.
  await consumeRateLimit(context, ADDRESS_VERIFY_LIMIT, attempt.email);
  if (!areHashesEqual(codeHash, hashCode(context, subjectHash, attempt.code))) {
    throw createInvalidCodeError();
  }

  return context.database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(verificationCodes)
      .where(
        and(
          eq(verificationCodes.subjectHash, subjectHash),
          eq(verificationCodes.codeHash, codeHash),
        ),
      );
    if (rowCount === 0) {
      throw createInvalidCodeError();
    }
    const transactionContext = { ...context, database: transaction };
    const result = await operation(transactionContext);
    // The owner of the address has proved it, and may sign in on another phone at once.
    await resetAllRateLimits(transactionContext, attempt.email);
    return result;
  });
}

/** Deletes the pending sign-in code and the rate-limit counters of `email`. */
export async function deleteSignInState(context: AuthContext, email: string): Promise<void> {
  await context.database
    .delete(verificationCodes)
    .where(eq(verificationCodes.subjectHash, hashSubject(context, { email })));
  await resetAllRateLimits(context, email);
}

export async function deleteExpiredCodes(database: Database): Promise<void> {
  await database
    .delete(verificationCodes)
    .where(lte(verificationCodes.expiresAt, getDatabaseTime()));
}
