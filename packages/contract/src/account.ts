import { z } from 'zod';

import { MAX_EMAIL_LENGTH, MAX_NICKNAME_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { createNameSchema } from './text-fields';

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
/** zod's own pattern refuses `r&d@example.com` and Punycode top-level domains. */
const EMAIL_PATTERN = /^[\w&'+=-]+(\.[\w&'+=-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .check(z.email({ pattern: EMAIL_PATTERN, error: INVALID_EMAIL_MESSAGE }));

export const nicknameSchema = createNameSchema('Enter a nickname.', MAX_NICKNAME_LENGTH);

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  nickname: z.string(),
  createdAt: z.iso.datetime(),
  deletionRequestedAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const updateUserRequestSchema = z.object({ nickname: nicknameSchema });
