import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '@tidecall/domain/calendar';
import { onTestFinished } from 'vitest';
import type { Processor } from '../../dev/processor/start-processor';
import { START, TEST_ENV } from '../support/parts';
import { buildServer, startProcess } from '../support/release';
import type { MailLine } from './mail-line';
import { KILLS, LIVES } from './plan';

/** Longer than a dead server's claim on a letter or a card payment. */
export const DOWNTIME = 90 * SECOND;

const SHIFT_CLOCK = new URL('shift-clock.mjs', import.meta.url).href;

export type DoomedServer = Awaited<ReturnType<typeof startDoomedServer>>;

/** `tidecall serve` from the release build, killed and started again as the plan says. */
export async function startDoomedServer(
  database: { DATABASE_URL: string },
  mail: MailLine,
  processor: Processor,
) {
  const { cli, folder, remove } = await buildServer();
  onTestFinished(remove);
  const settings = { ...TEST_ENV, ...database, ...processor.env, SMTP_URL: mail.url };
  const errors: string[] = [];
  let shift = Date.parse(START) - Date.now();
  processor.clock = { now: () => Date.now() + shift };

  async function start(number: number) {
    const running = await startProcess([process.execPath, '--import', SHIFT_CLOCK, cli, 'serve'], {
      cwd: folder,
      env: { ...settings, PORT: '0', LOG_LEVEL: 'info', CLOCK_SHIFT: String(shift) },
      onLine: (line) => JSON.parse(line).level >= 50 && errors.push(line),
    });
    return { ...running, number, answers: 0 };
  }
  type Life = Awaited<ReturnType<typeof start>>;

  let life = start(0);
  let stops = 0;
  let over = false;
  onTestFinished(async () => {
    over = true;
    await (await life).stop('SIGKILL');
  });

  function restart(dying: Life, signal: 'SIGKILL' | 'SIGTERM'): void {
    if (over) return;
    life = dying.stop(signal).then(() => {
      // After the last kill, every cutoff has passed and every letter is due.
      shift += ++stops < KILLS ? DOWNTIME : HOUR;
      return start(stops);
    });
  }

  return {
    errors,
    isDoomed: () => stops < KILLS,
    now: processor.clock.now,

    /** The server that is up, or the next one. So no call goes to a port that a dead one has freed. */
    up: () => (over ? Promise.reject(new Error('The run is over.')) : life),

    /** Moves the plan on by one answer, and says whether that was the life's last. */
    hear(speaker: Life): boolean {
      const plan = LIVES[speaker.number];
      if (!plan) return false;
      if (++speaker.answers === Math.floor(plan.answers / 2)) {
        mail.setDown(plan.mailDown);
        processor.fault = plan.processor;
      }
      if (speaker.answers !== plan.answers) return false;
      if (speaker.number === KILLS - 1) {
        mail.setDown(false);
        processor.fault = null;
      }
      void sleep(plan.grace).then(() => restart(speaker, 'SIGKILL'));
      return true;
    },

    /** A start runs every sweep, which would otherwise take a minute to come round. */
    async sweep(): Promise<void> {
      restart(await life, 'SIGTERM');
      await life;
    },
  };
}
