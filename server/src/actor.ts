/** A verified session. */
export interface SignedIn {
  accountId: string;
  sessionId: string;
}

/** A profile and the account that owns it: who acts, and whose view of the network applies. */
export interface Actor {
  accountId: string;
  profileId: string;
}
