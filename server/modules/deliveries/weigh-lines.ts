import { overWarning, weightProblem } from '@tidecall/domain/delivery-rules';
import { Refusal } from '@tidecall/domain/refusal';
import type { NewDelivery } from '@tidecall/domain/schemas/deliveries';
import type { Order, OrderLine } from '@tidecall/domain/schemas/orders';

export interface Weighed {
  line: OrderLine;
  qty: number;
}

/** Pairs each of the order's lines with the quantity given for it. */
export function weighLines(order: Order, { lines }: NewDelivery): Weighed[] {
  const given = new Map(lines.map(({ lineId, deliveredQty }) => [lineId, deliveredQty]));
  return order.lines.map((line) => {
    const qty = given.get(line.id);
    if (qty !== undefined && lines.length === order.lines.length) return { line, qty };
    const message = "Give one quantity for each of the order's lines, and for no others.";
    throw new Refusal('invalid', message, { field: 'lines' });
  });
}

function refuseFaults(weighed: Weighed[], field: string, faultOf: typeof weightProblem): void {
  const lines = weighed.flatMap(({ line, qty }) => {
    const message = faultOf(line, qty);
    return message ? { listingId: line.listingId, message } : [];
  });
  if (lines[0]) throw new Refusal('invalid', lines[0].message, { field, lines });
}

export function checkWeights(weighed: Weighed[], { confirmOver }: NewDelivery): void {
  refuseFaults(weighed, 'lines', weightProblem);
  if (!confirmOver) refuseFaults(weighed, 'confirmOver', overWarning);
}
