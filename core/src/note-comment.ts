import { createNameSchema } from "./text";

/** The lowest API level that stores comments and `replyToId`. */
export const REPLIES_API_LEVEL = 2;

/** In grapheme clusters. */
export const MAX_COMMENT_LENGTH = 140;

export const commentSchema = createNameSchema(MAX_COMMENT_LENGTH, "textRequired");
