/** Kept in secure storage. It names its server, so that the tokens are never sent to another. */
export type Session = {
  serverUrl: string;
  userId: string;
  token: string;
  pushToken: string | null;
  widgetToken: string | null;
  /** A new recovery key, kept until the user confirms having saved it. */
  unconfirmedRecoveryKey: string | null;
  /** True while `DELETE /account` has no known outcome, so that a following 401 counts as the deletion. */
  isDeletionPending: boolean;
};
