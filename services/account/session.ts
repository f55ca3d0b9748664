/** Kept in secure storage. It names its server, so that the tokens are never sent to another. */
export type Session = {
  serverUrl: string;
  userId: string;
  token: string;
  pushToken: string | null;
  widgetToken: string | null;
  /** A new recovery key, kept until the user confirms having saved it. */
  unconfirmedRecoveryKey: string | null;
};
