import type { User } from '@earmark/contract/account';
import { MAX_NICKNAME_LENGTH } from '@earmark/contract/limits';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { isUniqueViolation } from '../database/errors';
import { users } from '../database/schema';
import { ApiError, createAccountDeletedError } from '../http/api-error';

/** Returns the user in `rows`; throws `account_deleted` if there is none. */
function convertToUser([row]: (typeof users.$inferSelect)[]): User {
  if (!row) {
    throw createAccountDeletedError();
  }
  // Deletion is immediate, so an existing account has no pending request.
  return { ...row, createdAt: row.createdAt.toISOString(), deletionRequestedAt: null };
}

export async function getUser(database: Database, userId: string): Promise<User> {
  return convertToUser(await database.select().from(users).where(eq(users.id, userId)));
}

/** Locks the user's row until `transaction` ends, which serializes the checks of their quotas. */
export async function lockUser(transaction: Database, userId: string): Promise<User> {
  return convertToUser(
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function findOrCreateUser(database: Database, email: string): Promise<User> {
  const nickname = email.slice(0, Math.min(email.indexOf('@'), MAX_NICKNAME_LENGTH));
  return convertToUser(
    await database
      .insert(users)
      .values({ email, nickname })
      // The update changes nothing; it makes the statement return the existing row.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

export async function updateUser(
  database: Database,
  userId: string,
  values: { nickname: string } | { email: string },
): Promise<User> {
  try {
    return convertToUser(
      await database.update(users).set(values).where(eq(users.id, userId)).returning(),
    );
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw new ApiError('email_in_use', 'Another account uses this address.', { cause: error });
    }
    throw error;
  }
}

/** Deletes the user and, by cascade, every row that belongs to them. */
export async function deleteUser(database: Database, userId: string): Promise<User> {
  return convertToUser(await database.delete(users).where(eq(users.id, userId)).returning());
}
