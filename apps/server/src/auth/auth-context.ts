import type { Database } from '../database/connection';
import type { Mailer } from '../mail/mailer';

/** What signing in and managing an account depend on. */
export interface AuthContext {
  database: Database;
  mailer: Mailer;
  authSecret: string;
  /** The number of codes that one client address may request in ten minutes. */
  clientCodeLimit: number;
}
