/** "Replying to …" and the night hint share one position, so the hint waits this long. */
export const REPLY_NOTICE_DURATION_MS = 3000;
