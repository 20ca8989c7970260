export interface Push {
  token: string;
  /** Shows on a locked screen, so it holds nothing personal. */
  title: string;
  data: Record<string, string>;
}

export interface Pusher {
  /** Throws if the pushes should be tried again later. */
  send(pushes: Push[]): Promise<void>;
}
