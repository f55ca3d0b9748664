import type { Instant, Note } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import type { ServiceContext } from "@/services/context/service-context";
import { formatAppLink } from "@/services/navigation/app-links";
import {
  describeReaction,
  getNoteCategory,
  listPartnerReactions,
  type PartnerReaction,
} from "@/services/notes/partner-activity";
import type { LocalNotification } from "@/services/platform";

const NOTE_PREFIX = "note:";
/** Followed by the instant after which the reactions that the notification counts occurred. */
const REACTION_PREFIX = "reactions:";
const EPOCH = new Date(0).toISOString();

type GroupState = {
  partnerName: string;
  /** The time of the newest item that an earlier run considered. */
  notifiedThrough: Instant;
  canNotify: boolean;
  presentedIdentifiers: string[];
};

/** The one notification that stands for a group, and whether it is to be raised in this run. */
type GroupPlan = { notification: LocalNotification; shouldShow: boolean };

/** `notes` are the partner's unseen ones, newest first. A count that only fell is corrected silently. */
function planNoteGroup(
  notes: readonly Note[],
  { partnerName: name, notifiedThrough, canNotify, presentedIdentifiers }: GroupState,
): GroupPlan | null {
  const [note] = notes;
  if (!note) return null;
  const count = notes.length;
  const category = getNoteCategory(note);
  const fields =
    count === 1
      ? {
          identifier: NOTE_PREFIX + note.id,
          title: t("notifications.newNote", { name }),
          body: t(`notifications.newNoteBody.${category}`),
          url: formatAppLink({ target: "note", noteId: note.id }),
        }
      : {
          identifier: `${NOTE_PREFIX}${note.id}:${count}`,
          title: t("notifications.newNotes", { name, count }),
          body: t(`notifications.newNotesBody.${category}`),
          url: formatAppLink({ target: "home" }),
        };
  const isNew = note.createdAt > notifiedThrough;
  const isOutdated =
    !presentedIdentifiers.includes(fields.identifier) &&
    presentedIdentifiers.some((identifier) => identifier.startsWith(NOTE_PREFIX));
  return {
    notification: { ...fields, channel: "notes", ...(!isNew && { isSilent: true }) },
    shouldShow: canNotify && (isNew || isOutdated),
  };
}

/** A reaction has no seen mark, so the group ends when the user opens the app or dismisses it. */
function planReactionGroup(
  reactions: readonly PartnerReaction[],
  { partnerName, notifiedThrough, canNotify, presentedIdentifiers }: GroupState,
): GroupPlan | null {
  const identifier =
    presentedIdentifiers.find((value) => value.startsWith(REACTION_PREFIX)) ?? REACTION_PREFIX + notifiedThrough;
  const [reaction, ...earlierReactions] = reactions.filter(
    ({ occurredAt }) => occurredAt > identifier.slice(REACTION_PREFIX.length),
  );
  if (!reaction || !canNotify) return null;
  const count = earlierReactions.length;
  return {
    notification: {
      identifier,
      channel: "notes",
      title: describeReaction(reaction, partnerName),
      body: count > 0 ? t("notifications.moreReactions", { count }) : t("common.tapToOpenIt"),
      url: formatAppLink({ target: "note", noteId: reaction.note.id }),
    },
    shouldShow: reaction.occurredAt > notifiedThrough,
  };
}

/**
 * Keeps one notification for the partner's unseen notes, and one for their hearts and comments. Neither holds any
 * content. Without a couple, it dismisses every notification.
 */
export async function updateNoteNotifications({
  platform: { notifications, lifecycle },
  cache,
  preferences,
}: Pick<ServiceContext, "platform" | "cache" | "preferences">): Promise<void> {
  const presentedIdentifiers = await notifications.listPresentedIdentifiers();
  const isPermitted = !lifecycle.isForeground() && (await notifications.getPermission()).isGranted;
  const { profile, feed } = cache.getData();
  if (!profile?.couple)
    for (const identifier of presentedIdentifiers) await notifications.dismissNotification(identifier);
  if (!profile || (profile.couple && !feed)) return;

  const { user, couple } = profile;
  const partnerNotes = feed?.notes.filter(({ senderId }) => senderId !== user.id) ?? [];
  const reactions = listPartnerReactions(feed?.notes ?? [], user.id);
  const latestNoteAt = partnerNotes[0]?.createdAt ?? EPOCH;
  const latestReactionAt = reactions[0]?.occurredAt ?? EPOCH;
  // Notes and reactions that exist at sign-in are not new.
  const stored = preferences.getValue();
  const notesThrough = stored.notifiedThrough ?? feed?.notes[0]?.createdAt ?? EPOCH;
  const reactionsThrough = stored.reactionsNotifiedThrough ?? latestReactionAt;

  if (couple) {
    const state = {
      partnerName: couple.partner.displayName,
      canNotify: isPermitted && user.notifyNotes,
      presentedIdentifiers,
    };
    const unseenNotes = partnerNotes.filter(({ seenAt }) => seenAt === null);
    const plans = [
      [REACTION_PREFIX, planReactionGroup(reactions, { ...state, notifiedThrough: reactionsThrough })],
      [NOTE_PREFIX, planNoteGroup(unseenNotes, { ...state, notifiedThrough: notesThrough })],
    ] as const;
    for (const [prefix, plan] of plans) {
      if (plan?.shouldShow) await notifications.showNotification(plan.notification);
      for (const identifier of presentedIdentifiers)
        if (identifier.startsWith(prefix) && identifier !== plan?.notification.identifier)
          await notifications.dismissNotification(identifier);
    }
  }

  const notifiedThrough = latestNoteAt > notesThrough ? latestNoteAt : notesThrough;
  const reactionsNotifiedThrough = latestReactionAt > reactionsThrough ? latestReactionAt : reactionsThrough;
  const hasAdvanced =
    notifiedThrough !== stored.notifiedThrough || reactionsNotifiedThrough !== stored.reactionsNotifiedThrough;
  // Sign-out resets the preferences, possibly during this run.
  if (hasAdvanced && cache.getData().profile?.user.id === user.id)
    await preferences.updateFields({ notifiedThrough, reactionsNotifiedThrough });
}
