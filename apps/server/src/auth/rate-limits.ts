import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { rateLimitCounters } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { ApiError } from '../http/api-error';
import type { AuthContext } from './auth-context';
import { computeHash } from './hashing';

/** A fixed-window limit. Its counters are in PostgreSQL, so it holds across API processes. */
export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSec: number;
  errorCode: 'rate_limited' | 'resend_too_soon';
}

function hashSubject({ authSecret }: AuthContext, subject: string): string {
  return computeHash(authSecret, 'rateLimitSubject', subject);
}

function formatDelay(delaySec: number): string {
  const format = new Intl.RelativeTimeFormat('en');
  return delaySec > 60
    ? format.format(Math.ceil(delaySec / 60), 'minute')
    : format.format(delaySec, 'second');
}

/** Counts one request of `subject`, an e-mail or client address, and throws if over `limit`. */
export async function consumeRateLimit(
  context: AuthContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { subjectHash, limitName, requestCount, expiresAt } = rateLimitCounters;
  const isWindowOpen = sql`${expiresAt} > now() and ${requestCount} > 0`;
  const windowEnd = getDatabaseTime(limit.windowSec);
  const [counter] = await context.database
    .insert(rateLimitCounters)
    .values({
      subjectHash: hashSubject(context, subject),
      limitName: limit.name,
      requestCount: 1,
      expiresAt: windowEnd,
    })
    .onConflictDoUpdate({
      target: [subjectHash, limitName],
      set: {
        requestCount: sql`case when ${isWindowOpen} then ${requestCount} + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then ${expiresAt} else ${windowEnd} end`,
      },
    })
    .returning({
      requestCount,
      remainingSec: sql<number>`ceil(extract(epoch from ${expiresAt} - clock_timestamp()))::integer`,
    });

  if (counter && counter.requestCount > limit.maxRequestCount) {
    const retryAfterSec = Math.max(1, counter.remainingSec);
    const message = `Too many requests. Try again ${formatDelay(retryAfterSec)}.`;
    throw new ApiError(limit.errorCode, message, { retryAfterSec });
  }
}

function matchCounter(context: AuthContext, limit: RateLimit, subject: string) {
  return and(
    eq(rateLimitCounters.subjectHash, hashSubject(context, subject)),
    eq(rateLimitCounters.limitName, limit.name),
  );
}

/** Takes back one request that `consumeRateLimit` counted. */
export async function refundRateLimit(
  context: AuthContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .update(rateLimitCounters)
    .set({ requestCount: sql`${rateLimitCounters.requestCount} - 1` })
    .where(and(matchCounter(context, limit, subject), gt(rateLimitCounters.requestCount, 0)));
}

export async function resetRateLimit(
  context: AuthContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database.delete(rateLimitCounters).where(matchCounter(context, limit, subject));
}

export async function resetAllRateLimits(context: AuthContext, subject: string): Promise<void> {
  await context.database
    .delete(rateLimitCounters)
    .where(eq(rateLimitCounters.subjectHash, hashSubject(context, subject)));
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database
    .delete(rateLimitCounters)
    .where(lte(rateLimitCounters.expiresAt, getDatabaseTime()));
}
