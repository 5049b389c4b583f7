import { SECOND } from '@tidecall/domain/calendar';
import type { FastifyInstance } from 'fastify';

// Longer than the app waits for any answer.
const PATIENCE = 20 * SECOND;

/** Stops listening, and returns once the calls under way are answered. */
export async function drain(app: FastifyInstance): Promise<void> {
  // Node hangs up only on those who are idle at first, and keeps the rest alive for over a minute.
  const hangingUp = setInterval(() => app.server.closeIdleConnections(), SECOND / 20);
  const deadline = setTimeout(() => app.server.closeAllConnections(), PATIENCE);
  try {
    await app.close();
  } finally {
    clearInterval(hangingUp);
    clearTimeout(deadline);
  }
}
