export const SETTINGS_MESSAGES = {
  offlineBanner: "You’re offline. Reconnect to make changes.",
  widgets: "Widgets",
  widgetsDetail: "Notes and dates on your home screen",
  account: "Account",
  unconfirmedKeyDetail: "Your new key is waiting to be saved",
  recoveryKeyDetail: "If you’ve lost the one you saved",
  yourData: "Your data",
  exportNotes: "Export notes",
  exportDetail: "Every note and date, in one file",
} as const;
