import { t } from "@lovesprig/locales";

import type { ServiceContext } from "@/services/context/service-context";
import { formatAppLink } from "@/services/navigation/app-links";

const IDENTIFIER_PREFIX = "note:";
const EPOCH = new Date(0).toISOString();

/** Raises one notification per new note from the partner. It names the sender and never holds the note's content. */
export async function notifyOfNewNotes({
  platform,
  cache,
  preferences,
}: Pick<ServiceContext, "platform" | "cache" | "preferences">): Promise<void> {
  const { notifications, lifecycle } = platform;
  const { profile, feed } = cache.getData();
  const { notifiedThrough } = preferences.getValue();
  if (!profile || (profile.couple && !feed)) return;
  // Notes that exist at sign-in are not new.
  if (notifiedThrough === null)
    return preferences.updateFields({ notifiedThrough: feed?.notes[0]?.createdAt ?? EPOCH });

  const { user, couple } = profile;
  if (!couple || !feed) return;
  const newNotes = feed.notes
    .filter(({ senderId, createdAt }) => senderId !== user.id && createdAt > notifiedThrough)
    .reverse();
  if (newNotes.length === 0) return;
  const shouldNotify = user.notifyNotes && !lifecycle.isForeground() && (await notifications.getPermission()).isGranted;
  for (const note of shouldNotify ? newNotes : newNotes.slice(-1)) {
    if (shouldNotify && note.seenAt === null) {
      await notifications.showNotification({
        identifier: IDENTIFIER_PREFIX + note.id,
        channel: "notes",
        title: t("notifications.newNote", { name: couple.partner.displayName }),
        body: t("common.tapToOpenIt"),
        url: formatAppLink({ target: "note", noteId: note.id }),
      });
    }
    // Sign-out resets the value to null, possibly during this run.
    await preferences.updateValue((value) =>
      value.notifiedThrough === null ? value : { ...value, notifiedThrough: note.createdAt },
    );
  }
}

/** Dismisses the notifications of seen and deleted notes, and all notifications once there is no couple. */
export async function dismissStaleNotifications({
  platform: { notifications },
  cache,
}: Pick<ServiceContext, "platform" | "cache">): Promise<void> {
  const { profile, feed } = cache.getData();
  const isStale = (identifier: string): boolean =>
    !profile?.couple ||
    (identifier.startsWith(IDENTIFIER_PREFIX) &&
      !feed?.notes.some(({ id, seenAt }) => IDENTIFIER_PREFIX + id === identifier && seenAt === null));
  for (const identifier of (await notifications.listPresentedIdentifiers()).filter(isStale))
    await notifications.dismissNotification(identifier);
}
