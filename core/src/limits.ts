export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_MEDIA_BYTES = 3 * 1024 * 1024;
export const MAX_MEDIA_SIDE_PX = 2048;
export const MAX_NOTE_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_JSON_BODY_BYTES = 16 * 1024;

/** At 768×960 even uncompressed 8-bit RGBA is below `MAX_MEDIA_BYTES`. */
export const RENDER_WIDTH_PX = 768;
export const RENDER_HEIGHT_PX = 960;
export const NOTE_ASPECT_RATIO = RENDER_WIDTH_PX / RENDER_HEIGHT_PX;
export const THUMBNAIL_WIDTH_PX = 320;
export const WIDGET_IMAGE_WIDTH_PX = 480;
export const PHOTO_MAX_SIDE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

export const MAX_NOTE_TEXT_COUNT = 20;
export const MIN_STROKE_WIDTH_PX = 1;
export const MAX_STROKE_WIDTH_PX = 64;
export const MIN_TEXT_SCALE = 0.25;
export const MAX_TEXT_SCALE = 8;

// Text lengths are in grapheme clusters.
export const MAX_NOTE_TEXT_LENGTH = 140;
export const MAX_DESCRIPTION_LENGTH = 140;
export const MAX_MILESTONE_TITLE_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_PLANT_NAME_LENGTH = 30;
export const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MIN_PUSH_TOKEN_LENGTH = 32;
export const MAX_PUSH_TOKEN_LENGTH = 256;

export const MAX_SESSION_COUNT = 20;
export const SESSION_IDLE_TTL_MS = 365 * DAY_MS;

export const INVITE_CODE_LENGTH = 6;
export const INVITE_TTL_MS = DAY_MS;
export const RECOVERY_KEY_LENGTH = 24;

export const MAX_MILESTONE_COUNT = 200;
export const MIN_MILESTONE_YEAR = 1900;
export const MAX_MILESTONE_YEAR = 2100;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

export const FREE_HISTORY_DAYS = 30;
export const DISSOLVED_RETENTION_DAYS = 30;

export const REALTIME_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const PUSH_HEARTBEAT_INTERVAL_MS = 3 * MINUTE_MS;
