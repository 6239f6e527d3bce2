export interface SmsSender {
  /** `to` has the form 010-1234-5678. Throw to have the message tried again. */
  send(to: string, text: string): Promise<void>;
}
