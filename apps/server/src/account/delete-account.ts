import type { AuthContext } from '../auth/auth-context';
import { deleteSignInState } from '../auth/verification-codes';
import { deleteUserFiles } from '../uploads/upload-files';
import { deleteUser } from './users';

/** Erases every row and file of the user. A running job stops when it finds its row gone. */
export async function deleteAccount(
  context: AuthContext,
  uploadDirectory: string,
  userId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const { email } = await deleteUser(transaction, userId);
    await deleteSignInState({ ...context, database: transaction }, email);
  });
  await deleteUserFiles(uploadDirectory, userId);
}
