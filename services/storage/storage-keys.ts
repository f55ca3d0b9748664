/** The `v1` segment is the format version. A release that changes a stored shape must migrate it. */
export const STORAGE_KEYS = {
  session: "lovesprig.v1.session",
  installationMarker: "lovesprig.v1.installationMarker",
  serverUrl: "lovesprig.v1.serverUrl",
  preferences: "lovesprig.v1.preferences",
  cache: "lovesprig.v1.cache",
  widgetSnapshot: "lovesprig.v1.widgetSnapshot",
  pendingRevocations: "lovesprig.v1.pendingRevocations",
  sessionEndReason: "lovesprig.v1.sessionEndReason",
  endedCoupleIds: "lovesprig.v1.endedCoupleIds",
  receivedInvitation: "lovesprig.v1.receivedInvitation",
  reminderLog: "lovesprig.v1.reminderLog",
  couplePrefix: "lovesprig.v1.couple.",
} as const;
