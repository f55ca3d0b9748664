export const SYNC_MESSAGES = {
  reconnectingWillSendLater: "Reconnecting — will send later",
  offlineWillSendLater: "Offline — will send later",
  cantReachLovesprig: "Can’t reach Lovesprig",
  checkConnectionTryAgain: "Check your connection and try again.",
} as const;
