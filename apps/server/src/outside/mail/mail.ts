export interface Mail {
  /** Resolves once the mail server has taken the message. It is sent as plain text. */
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}
