import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/listen-on-loopback';
import { startMailServer } from '../support/mail-server';

export type MailLine = Awaited<ReturnType<typeof startMailLine>>;

/** The test's mail server, behind a line that can go dead in the middle of a mail and keep its port. */
export async function startMailLine() {
  const { url, received } = await startMailServer();
  const callers = new Set<Socket>();
  let down = false;
  let hangUps = 0;

  function hangUp(caller: Socket): void {
    hangUps++;
    caller.destroy();
  }

  const line = createServer({ noDelay: true }, (caller) => {
    if (down) return hangUp(caller);
    const mailbox = connect({ host: '127.0.0.1', port: Number(new URL(url).port), noDelay: true });
    callers.add(caller);
    caller.pipe(mailbox).pipe(caller);
    for (const socket of [caller, mailbox]) socket.on('error', () => caller.destroy());
    caller.on('close', () => {
      callers.delete(caller);
      mailbox.resume().end();
    });
  });
  const port = await listenOnLoopback(line);
  onTestFinished(() => void line.close());

  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    hangUps: () => hangUps,
    setDown(isDown: boolean): void {
      down = isDown;
      if (down) callers.forEach(hangUp);
    },
  };
}
