import { countProblem } from './harvest-rules';
import { lineAmount, totalsOf, type Totals } from './money';
import { isAnswered } from './order-states';
import { formatQty, toThousandths } from './quantity';
import type { Stop } from './schemas/deliveries';
import type { Order, OrderLine } from './schemas/orders';
import { AREAS, DELIVERY_WINDOWS } from './service-area';
import type { Unit } from './units';

const OVER_PERCENT = 10;

/** How far one tap moves a quantity at the door. A finer weight can be typed. */
export const WEIGHING_STEPS: Record<Unit, number> = { kg: 0.1, lb: 0.5, piece: 1, dozen: 0.5 };

/** `uninvoiced`: nothing was delivered, or the invoice is void. It can be entered again. */
export type DeliveryState = 'waiting' | 'ready' | 'invoiced' | 'uninvoiced';

type Deliverable = Pick<Order, 'status' | 'lines' | 'invoiceNumber'>;

export function deliveryState({ status, lines, invoiceNumber }: Deliverable): DeliveryState {
  if (status === 'delivered') return invoiceNumber ? 'invoiced' : 'uninvoiced';
  return isAnswered(lines) ? 'ready' : 'waiting';
}

export function stopState(orders: readonly Deliverable[]): Stop['state'] {
  const states = orders.map(deliveryState);
  if (states.includes('ready')) return 'ready';
  return states.includes('waiting') ? 'waiting' : 'done';
}

/** The order in which the van takes its stops. Earlier days come first, being late. */
export function compareStops(a: Stop, b: Stop): number {
  const area = ({ restaurant }: Stop): number => AREAS.indexOf(restaurant.area);
  const slot = ({ restaurant }: Stop): number =>
    DELIVERY_WINDOWS.indexOf(restaurant.deliveryWindow);
  return (
    a.day.localeCompare(b.day) ||
    area(a) - area(b) ||
    slot(a) - slot(b) ||
    a.restaurant.name.localeCompare(b.restaurant.name)
  );
}

/** Why the order's delivery cannot be entered, if it cannot. */
export function deliveryBar({ status, lines, invoiceNumber }: Deliverable): string | undefined {
  if (status === 'cancelled') return 'This order was cancelled.';
  if (invoiceNumber) {
    return `This order is already delivered. To change it, void invoice ${invoiceNumber} first.`;
  }
  const unanswered = lines.find((line) => line.confirmedQty === null);
  return unanswered && `${unanswered.species} is still waiting for its harvester's answer.`;
}

/** Every line was entered as 0. */
export function isEmptyHanded({ lines }: Pick<Order, 'lines'>): boolean {
  return lines.every((line) => line.deliveredQty === 0);
}

/** What a line starts from: the weight on a voided invoice, or else the confirmed quantity. */
export function startingQty({ lines }: Pick<Order, 'lines'>, line: OrderLine): number {
  return (lines.some((each) => each.deliveredQty) ? line.deliveredQty : line.confirmedQty) ?? 0;
}

export function weightProblem(line: OrderLine, qty: number): string | undefined {
  if (line.shortfall === 'withdrawn' && qty > 0) {
    return `${line.species} was withdrawn, so none can be delivered.`;
  }
  return countProblem(qty, line.unit);
}

/** The question to ask of a weight so far over that it may be a slip. `confirmOver` answers it. */
export function overWarning(
  { species, unit, confirmedQty }: Pick<OrderLine, 'species' | 'unit' | 'confirmedQty'>,
  qty: number,
): string | undefined {
  const confirmed = confirmedQty ?? 0;
  if (toThousandths(qty) * 100 <= toThousandths(confirmed) * (100 + OVER_PERCENT)) return undefined;
  return `${species}: ${formatQty(qty, unit)} is more than ${OVER_PERCENT}% over the ${formatQty(confirmed, unit)} confirmed. Check it, then confirm.`;
}

/** What one order's invoice will come to. */
export function deliveryTotals(
  lines: readonly { deliveredQty: number; unitPrice: number }[],
  gstPercent: number,
): Totals {
  const amounts = lines.map((line) => lineAmount(line.deliveredQty, line.unitPrice));
  return totalsOf(amounts, gstPercent);
}
