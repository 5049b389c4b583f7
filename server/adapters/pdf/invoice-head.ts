import { dayOf } from '@tidecall/domain/calendar';
import { invoiceTitle } from '@tidecall/domain/documents';
import { PAYMENT_WORDS } from '@tidecall/domain/invoice-states';
import { formatMoney } from '@tidecall/domain/money';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { formatDate } from '@tidecall/domain/time-words';
import { MEASURE, SIDE } from './invoice-page';
import { row, stack, type Block } from './layout';
import { drawPanel, type Paper } from './paper';
import { drawBrand } from './pictures';
import { figure, label, paragraph } from './text';

const PARTY_WIDTH = 154;
const PADDING = 20;

interface Standing {
  ink: 'brand' | 'good' | 'bad';
  name: string;
  amount: string;
  dateName: string;
  date: string;
}

function standingOf({ total, dueDate, paidAt, paymentMethod, voidedAt }: Invoice): Standing {
  const amount = formatMoney(total);
  const dateOf = (instant: string): string => formatDate(dayOf(Date.parse(instant)));
  if (paidAt && paymentMethod) {
    const dateName = `Paid ${PAYMENT_WORDS[paymentMethod].phrase}`;
    return { ink: 'good', name: 'Paid in full', amount, dateName, date: dateOf(paidAt) };
  }
  if (voidedAt) {
    const date = dateOf(voidedAt);
    return { ink: 'bad', name: 'Nothing is owed', amount: 'Void', dateName: 'Voided', date };
  }
  return {
    ink: 'brand',
    name: 'Amount due',
    amount,
    dateName: 'Due by',
    date: formatDate(dueDate),
  };
}

function banner(paper: Paper, { ink, name, amount, dateName, date }: Standing): Block {
  const half = MEASURE / 2 - PADDING;
  const right = { ink, align: 'right' } as const;
  const words = row(
    [
      0,
      stack(
        label(paper, name, half, { ink }),
        figure(paper, amount, half, { size: 26, weight: 'bold', ink }),
      ),
    ],
    [
      half,
      stack(
        7,
        label(paper, dateName, half, right),
        2,
        figure(paper, date, half, { ...right, size: 13, weight: 'semibold' }),
      ),
    ],
  );
  const height = words.height + 28;
  return {
    height,
    draw(x, y) {
      drawPanel(paper, { x, y, width: MEASURE, height }, `${ink}Tint`, 14);
      words.draw(x + PADDING, y + 16);
    },
  };
}

function party(paper: Paper, role: string, name: string, details: (string | null)[]): Block {
  return stack(
    label(paper, role, PARTY_WIDTH),
    4,
    paragraph(paper, name, PARTY_WIDTH, { size: 10.5, weight: 'semibold' }),
    2,
    ...details.map((detail) =>
      detail ? paragraph(paper, detail, PARTY_WIDTH, { size: 8.5, ink: 'muted', leading: 1.5 }) : 0,
    ),
  );
}

/** The street on one line and the rest on the next, so that a postal code stays whole. */
function addressLines(address: string | null): (string | null)[] {
  return /^(.+), ([^,]+,[^,]+)$/.exec(address ?? '')?.slice(1) ?? [address];
}

function particulars(paper: Paper, invoice: Invoice): Block {
  const style = { size: 8.5, leading: 1.7 };
  const fact = (name: string, value: string): Block =>
    row(
      [0, paragraph(paper, name, SIDE.width, { ...style, ink: 'muted' })],
      [0, paragraph(paper, value, SIDE.width, { ...style, weight: 'semibold', align: 'right' })],
    );
  return stack(
    label(paper, 'Details', SIDE.width),
    4,
    fact('Invoice date', formatDate(invoice.issueDate)),
    fact('Due date', formatDate(invoice.dueDate)),
    fact('Order', String(invoice.orderNumber)),
    fact('Delivery day', formatDate(invoice.deliveryDate)),
  );
}

/** All that comes before the lines, on the first page. */
export function invoiceHead(paper: Paper, invoice: Invoice): Block {
  const { seller, buyer } = invoice;
  const brand: Block = {
    height: 30,
    draw: (x, y) => drawBrand(paper, { x, y, width: PARTY_WIDTH, height: 30 }, 'brand', 'brand'),
  };
  const title = stack(
    paragraph(paper, invoiceTitle(invoice), MEASURE, {
      size: 20,
      weight: 'bold',
      align: 'right',
      leading: 1.1,
    }),
    paragraph(paper, invoice.number, MEASURE, { size: 10.5, ink: 'muted', align: 'right' }),
  );
  const gstNumber = seller.gstNumber && `GST no. ${seller.gstNumber}`;
  const from = [...addressLines(seller.address), seller.phone, seller.email, gstNumber];

  return stack(
    row([0, stack(2, brand)], [0, title]),
    22,
    banner(paper, standingOf(invoice)),
    24,
    row(
      [0, party(paper, 'From', seller.name, from)],
      [
        SIDE.left / 2,
        party(paper, 'Billed to', buyer.name, [...addressLines(buyer.address), buyer.email]),
      ],
      [SIDE.left, particulars(paper, invoice)],
    ),
    28,
  );
}
