import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { assert, onTestFinished } from 'vitest';

/** A real SMTP server on a free loopback port, closed when the test ends. */
export async function startMailServer() {
  const received: (ParsedMail & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        received.push({ ...mail, recipients });
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));

  const address = smtp.server.address();
  assert(address && typeof address === 'object');
  return { url: `smtp://127.0.0.1:${address.port}`, received };
}
