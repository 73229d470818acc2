/** How long the server keeps data. The privacy policy and the clean-up both read these values. */
export const SESSION_IDLE_LIFETIME_DAYS = 365;
export const UPLOAD_IDLE_LIFETIME_HOURS = 24;
export const JOB_RESULT_LIFETIME_DAYS = 7;
