import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listen-on-loopback';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | undefined;
  attachments: Attachment[];
}

export interface Mailbox {
  /** For the server's SMTP_URL. */
  url: string;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback, which hands over each mail and sends nothing on. */
export async function startMailbox(onMail: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        for (const { address } of envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || undefined, attachments });
        }
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Mailbox: ${error.message}`));

  const port = await listenOnLoopback(smtp.server);
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
