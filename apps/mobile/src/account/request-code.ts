import { SIGN_IN_CODE_RESEND_DELAY_SEC } from '@earmark/contract/limits';

import { getRefusal } from '@/api/request-error';

/**
 * Runs `sendCode` and returns the seconds until another code can be sent. A refusal because a code
 * was sent recently counts as success: that code is still valid, and the user can enter it.
 */
export async function requestCode(sendCode: () => Promise<void>): Promise<number> {
  try {
    await sendCode();
    return SIGN_IN_CODE_RESEND_DELAY_SEC;
  } catch (error) {
    const refusal = getRefusal(error);
    if (refusal?.code !== 'resend_too_soon') {
      throw error;
    }
    return refusal.retryAfterSec ?? SIGN_IN_CODE_RESEND_DELAY_SEC;
  }
}
