import { subtractQty, sumQty } from './quantity';
import type { OrderLine } from './schemas/orders';

export const SHORTFALL_REASONS: Record<NonNullable<OrderLine['shortfall']>, string> = {
  withdrawn: 'This item was withdrawn from the market.',
  short_answer: 'The harvester has less than was ordered. Earlier orders are filled first.',
  short_catch: 'The catch was smaller than expected. Earlier orders are filled first.',
};

type Claim = Pick<OrderLine, 'requestedQty' | 'deliveredQty'>;

export interface Share<Line> {
  line: Line;
  confirmedQty: number;
  shortfall: OrderLine['shortfall'];
}

/**
 * First come, first filled. Takes a request's lines in the order that they were placed, and gives
 * the share of each that is not yet delivered.
 */
export function allocate<Line extends Claim>(
  queue: readonly Line[],
  answeredQty: number,
  caughtQty: number | null,
): Share<Line>[] {
  let promised = answeredQty;
  let landed = answeredQty;
  if (caughtQty !== null && caughtQty < answeredQty) {
    // What the van has already left at a door is gone, whoever was first in the queue.
    const delivered = sumQty(queue.map((line) => line.deliveredQty ?? 0));
    landed = Math.max(0, subtractQty(caughtQty, delivered));
  }

  const shares: Share<Line>[] = [];
  for (const line of queue) {
    const due = Math.min(line.requestedQty, promised);
    promised = subtractQty(promised, due);
    if (line.deliveredQty !== null) continue;

    const confirmedQty = Math.min(due, landed);
    landed = subtractQty(landed, confirmedQty);
    shares.push({ line, confirmedQty, shortfall: shortfallOf(line, due, confirmedQty) });
  }
  return shares;
}

function shortfallOf(line: Claim, due: number, confirmedQty: number): OrderLine['shortfall'] {
  if (confirmedQty < due) return 'short_catch';
  return due < line.requestedQty ? 'short_answer' : null;
}
