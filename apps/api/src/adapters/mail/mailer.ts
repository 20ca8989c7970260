/** Plain text only, so that nothing a user wrote can turn into markup. */
export interface Mail {
  /** The same on every try, so that a mail service can drop a repeat. */
  id: string;
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Throws if the mail should be tried again later. */
  send(mail: Mail): Promise<void>;
}
