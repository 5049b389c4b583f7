import { overWarning, startingQty, weightProblem } from '@tidecall/domain/delivery-rules';
import { formatQty } from '@tidecall/domain/quantity';
import type { Order, OrderLine } from '@tidecall/domain/schemas/orders';
import { readQuantity } from '@tidecall/domain/typed-number';
import type { TypedWeights } from './weights-slice';

export interface WeighedLine extends OrderLine {
  text: string;
  /** What the text means. It is 0 while there is a problem, which bars the delivery. */
  deliveredQty: number;
  problem?: string;
  warning?: string;
}

export interface WeighedOrder extends Order {
  lines: WeighedLine[];
}

/** The order as it would be delivered, with what has been typed laid over it. */
export function weighOrder(order: Order, typed: TypedWeights): WeighedOrder {
  const lines = order.lines.map((line): WeighedLine => {
    // A weight may have been typed before the line was withdrawn and lost its field.
    const kept = line.shortfall === 'withdrawn' ? undefined : typed[line.id];
    const text = kept ?? formatQty(startingQty(order, line), line.unit);
    const { value = 0, problem = weightProblem(line, value) } = readQuantity(text, line.unit);
    const deliveredQty = problem ? 0 : value;
    return { ...line, text, deliveredQty, problem, warning: overWarning(line, deliveredQty) };
  });
  return { ...order, lines };
}
