import { getRefusal } from './request-error';

/** A rejection handler that turns a 404 reply into null and rethrows any other error. */
export function recoverFromNotFound(error: unknown): null {
  if (getRefusal(error)?.status !== 404) {
    throw error;
  }
  return null;
}
