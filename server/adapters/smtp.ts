import { createTransport } from 'nodemailer';
import type { MailSender } from './mail';

// Short enough that a person waiting for a code hears of trouble before the app gives up.
const TIMEOUT_MS = 10_000;

/** Each mail has a connection of its own, so a sign-in code never queues behind the outbox. */
export function createSmtpSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      // Left whole, "=?" in a name would start an encoded word, which mail programs decode.
      const subject = content.subject.replaceAll('=?', '=\u2060?');
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({ ...content, subject, from, to: { name: '', address: to } });
    },
  };
}
