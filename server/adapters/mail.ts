export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface MailSender {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}
