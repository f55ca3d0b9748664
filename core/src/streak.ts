import { addCalendarDays, getCalendarDate, getInstantAtLocalHour } from "./calendar";
import { DAY_MS } from "./limits";
import { type CalendarDate, clamp, type Instant } from "./scalars";

/** How far before its arrival a note's `sentAt` can lie. */
export const MAX_SENT_AT_AGE_MS = DAY_MS;

/** Consecutive days with a note. A single note is a streak of one day. */
export type Streak = {
  dayCount: number;
  /** `sentAt` of the first note. */
  startedAt: Instant;
  /** The last date that was counted, in its sender's zone. */
  lastDate: CalendarDate;
  /** The later of the two partners' dates at the latest note. */
  coveredDate: CalendarDate;
  expiresAt: Instant;
};

/**
 * `segments` are ordered by `startedAt`, and joining them gives the streak. Those of the last `MAX_SENT_AT_AGE_MS`
 * stay separate, so that a note that waited offline can be inserted between them.
 */
export type StreakHistory = { segments: Streak[]; bestDayCount: number };

export const EMPTY_STREAK_HISTORY: StreakHistory = { segments: [], bestDayCount: 0 };

function selectLater<Time extends Instant | CalendarDate>(left: Time, right: Time): Time {
  return left > right ? left : right;
}

/** Returns the instant at which the day after `coveredDate` has ended in all of `timeZones`. */
function computeExpiry(coveredDate: CalendarDate, timeZones: readonly string[]): Instant {
  const expiryDate = addCalendarDays(coveredDate, 2);
  return timeZones.map((timeZone) => getInstantAtLocalHour(expiryDate, 0, timeZone).toISOString()).reduce(selectLater);
}

/** `next` continues `streak` if it starts in time, and replaces it otherwise. */
function appendSegment(streak: Streak | null, next: Streak): Streak {
  if (!streak || next.startedAt >= streak.expiresAt) return next;
  return {
    dayCount: Math.max(streak.dayCount + (next.lastDate > streak.lastDate ? 1 : 0), next.dayCount),
    startedAt: streak.startedAt,
    lastDate: selectLater(streak.lastDate, next.lastDate),
    coveredDate: selectLater(streak.coveredDate, next.coveredDate),
    expiresAt: selectLater(streak.expiresAt, next.expiresAt),
  };
}

function joinSegments(segments: readonly Streak[]): Streak | null {
  return segments.reduce<Streak | null>(appendSegment, null);
}

/** Returns null before the first note and from the expiry on. */
export function getLiveStreak({ segments }: StreakHistory, now: Date): Streak | null {
  const streak = joinSegments(segments);
  return streak && now.toISOString() < streak.expiresAt ? streak : null;
}

export function addStreakNote(
  history: StreakHistory,
  timeZones: readonly [senderTimeZone: string, recipientTimeZone: string],
  sentAt: Date,
  now: Date,
): StreakHistory {
  const windowStart = new Date(now.getTime() - MAX_SENT_AT_AGE_MS);
  const instant = new Date(clamp(sentAt.getTime(), windowStart.getTime(), now.getTime()));
  const startedAt = instant.toISOString();
  const lastDate = getCalendarDate(instant, timeZones[0]);
  const coveredDate = selectLater(lastDate, getCalendarDate(instant, timeZones[1]));

  const earlierSegments = history.segments.filter((segment) => segment.startedAt <= startedAt);
  const previous = getLiveStreak({ ...history, segments: earlierSegments }, instant);
  // Most notes change nothing, which bounds the number of segments.
  if (previous && previous.lastDate >= lastDate && previous.coveredDate >= coveredDate) return history;

  const segments = [
    ...earlierSegments,
    { dayCount: 1, startedAt, lastDate, coveredDate, expiresAt: computeExpiry(coveredDate, timeZones) },
    ...history.segments.slice(earlierSegments.length),
  ];
  const finalSegments = segments.filter((segment) => segment.startedAt < windowStart.toISOString());
  const finalStreak = joinSegments(finalSegments);
  return {
    segments: [...(finalStreak ? [finalStreak] : []), ...segments.slice(finalSegments.length)],
    bestDayCount: Math.max(history.bestDayCount, joinSegments(segments)?.dayCount ?? 0),
  };
}

/** Applies the partners' zones after one has changed. The expiry never moves earlier. */
export function applyStreakTimeZones(history: StreakHistory, timeZones: readonly string[]): StreakHistory {
  const segments = history.segments.map((segment) => ({
    ...segment,
    expiresAt: selectLater(segment.expiresAt, computeExpiry(segment.coveredDate, timeZones)),
  }));
  return { ...history, segments };
}
