export interface Sms {
  /** Resolves once the gateway has taken the message. `to` is in E.164. */
  send(message: { to: string; text: string; validForMinutes: number }): Promise<void>;
}
