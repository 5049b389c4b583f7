import { formatMoney } from '@tidecall/domain/money';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { SIDE } from './invoice-page';
import { row, rule, stack, type Block } from './layout';
import type { Paper } from './paper';
import { figure, label, paragraph, type Style } from './text';

const NOTE_WIDTH = SIDE.left - 48;
const NOTE: Style = { size: 8.5, leading: 1.5 };
const NAME_WIDTH = 76;

function sums(paper: Paper, { subtotal, gstPercent, gst, total, status }: Invoice): Block {
  const plain: Style = { size: 9.5, leading: 1.9 };
  const sum = (name: string, cents: number, style = plain): Block =>
    row(
      [0, figure(paper, name, NAME_WIDTH, { ink: 'muted', ...style })],
      [
        NAME_WIDTH,
        figure(paper, formatMoney(cents), SIDE.width - NAME_WIDTH, { ...style, align: 'right' }),
      ],
    );
  return stack(
    sum('Subtotal', subtotal),
    sum(`GST ${gstPercent}%`, gst),
    5,
    rule(paper, SIDE.width),
    4,
    sum('Total', total, { size: 13, leading: 1.8, weight: 'bold', ink: 'brand' }),
    ...(status === 'paid' ? [sum('Paid', total), sum('Balance', 0)] : []),
  );
}

function payLink(paper: Paper, url: string): Block {
  const words = `Pay by card at ${new URL(url).host}`;
  const text = paragraph(paper, words, NOTE_WIDTH, { ...NOTE, weight: 'semibold', ink: 'brand' });
  return {
    height: text.height,
    draw(x, y) {
      text.draw(x, y);
      paper.link(x, y, NOTE_WIDTH, text.height, url);
    },
  };
}

function lastWord(paper: Paper, invoice: Invoice, payUrl: string | null): Block {
  const { number, seller, status, paymentRef, voidReason } = invoice;
  const say = (text: string): Block => paragraph(paper, text, NOTE_WIDTH, NOTE);
  const note = (title: string, ...body: (Block | number)[]): Block =>
    stack(5, label(paper, title, NOTE_WIDTH), 4, ...body);

  if (voidReason) return note('Why it is void', say(voidReason));
  if (status === 'paid') {
    const reference = paymentRef ? say(`Payment reference: ${paymentRef}`) : 0;
    return note('Thank you', say(`This is your receipt for invoice ${number}.`), reference);
  }
  const direct = `pay ${seller.name} directly, by cheque or e-transfer.`;
  const ways = payUrl ? [payLink(paper, payUrl), say(`Or ${direct}`)] : [say(`Please ${direct}`)];
  return note('How to pay', ...ways, say(`Give ${number} as the reference.`));
}

/** The totals, and beside them how to pay, or what became of the invoice. */
export function invoiceClose(paper: Paper, invoice: Invoice, payUrl: string | null): Block {
  return stack(14, row([SIDE.left, sums(paper, invoice)], [0, lastWord(paper, invoice, payUrl)]));
}
