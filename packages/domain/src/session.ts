/** Without a touch for this long, the app locks and the access token dies. */
export const IDLE_LIMIT_MS = 15 * 60_000;

/** How long biometrics can stand in for the password. */
export const REMEMBERED_MS = 90 * 86_400_000;
