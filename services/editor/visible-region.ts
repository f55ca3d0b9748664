/** The part of the note that is on screen, as fractions of the note's width and height. */
export type VisibleRegion = { left: number; top: number; size: number };

export const FULL_REGION: VisibleRegion = { left: 0, top: 0, size: 1 };
