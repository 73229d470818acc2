import { secondsInDay } from 'date-fns/constants';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { getUser } from '../account/users';
import type { Database } from '../database/connection';
import { cachePreparedQuery } from '../database/prepared-query';
import { sessions } from '../database/schema';
import { getDatabaseTime } from '../database/time';
import { ApiError } from '../http/api-error';
import { SESSION_IDLE_LIFETIME_DAYS } from '../retention';
import type { AuthContext } from './auth-context';
import { computeHash } from './hashing';
import { createToken, getSignedUserId } from './tokens';

const SESSION_IDLE_LIFETIME_SEC = SESSION_IDLE_LIFETIME_DAYS * secondsInDay;

const getSessionQuery = cachePreparedQuery((database) =>
  database
    .select({
      isRenewalDue: sql<boolean>`${sessions.lastUsedAt} < ${getDatabaseTime(-secondsInDay)}`,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, getDatabaseTime(-SESSION_IDLE_LIFETIME_SEC)),
      ),
    )
    .prepare('get_session'),
);

function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Sign in to continue.');
}

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession(context: AuthContext, userId: string): Promise<string> {
  const token = createToken(context.authSecret, userId);
  const tokenHash = computeHash(context.authSecret, 'token', token);
  await context.database.insert(sessions).values({ tokenHash, userId });
  return token;
}

/** Returns the id of the user of `token`, and extends its session at most once a day. */
export async function verifySession(context: AuthContext, token: string): Promise<string> {
  const { database, authSecret } = context;
  const userId = getSignedUserId(authSecret, token);
  if (userId === undefined) {
    throw createUnauthorizedError();
  }

  const tokenHash = computeHash(authSecret, 'token', token);
  const [session] = await getSessionQuery(database).execute({ tokenHash });
  if (!session) {
    // Throws `account_deleted` if the session ended because its account did.
    await getUser(database, userId);
    throw createUnauthorizedError();
  }
  if (session.isRenewalDue) {
    await database
      .update(sessions)
      .set({ lastUsedAt: getDatabaseTime() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return userId;
}

export async function revokeSession(context: AuthContext, token: string): Promise<void> {
  const tokenHash = computeHash(context.authSecret, 'token', token);
  await context.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, getDatabaseTime(-SESSION_IDLE_LIFETIME_SEC)));
}
