import { once } from 'node:events';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer } from 'smtp-server';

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

  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const address = socket.address();
  if (typeof address !== 'object' || !address) throw new Error('The mailbox has no port.');

  return {
    url: `smtp://127.0.0.1:${address.port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
