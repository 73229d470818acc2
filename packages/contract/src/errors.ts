import { z } from 'zod';

export type ApiErrorCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'account_deleted'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'invalid_code'
  | 'resend_too_soon'
  | 'email_in_use'
  | 'email_rejected'
  | 'unsupported_language'
  | 'empty_audio'
  | 'unsupported_audio'
  | 'audio_too_long'
  | 'upload_incomplete'
  | 'upload_offset_conflict'
  | 'quota_exceeded'
  | 'job_failed'
  | 'invalid_sample_duration'
  | 'insufficient_speech'
  | 'voiceprint_limit_reached';

/** `code` is an open string so that an installed app accepts codes from a newer server. */
export const errorDetailSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorResponseSchema = z.object({ error: errorDetailSchema });
