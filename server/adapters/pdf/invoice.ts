import { invoiceTitle } from '@tidecall/domain/documents';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { invoiceClose } from './invoice-close';
import { invoiceHead } from './invoice-head';
import { columnHeads, invoiceLine } from './invoice-lines';
import { MEASURE, PAGE } from './invoice-page';
import { stack, type Block } from './layout';
import { drawPdf, type Paper } from './paper';
import { paragraph, type Style } from './text';

const FOOT = PAGE.height - PAGE.margin;
const LAST_LINE = FOOT - 12;

/** Draws blocks down the page. One that does not fit goes whole to a new page, under `carryOver`. */
function flow(paper: Paper, blocks: Block[], carryOver: Block): void {
  let y = PAGE.margin;
  for (const block of blocks) {
    if (y + block.height > LAST_LINE) {
      paper.addPage();
      carryOver.draw(PAGE.margin, PAGE.margin);
      y = PAGE.margin + carryOver.height;
    }
    block.draw(PAGE.margin, y);
    y += block.height;
  }
}

function drawFeet(paper: Paper, name: string): void {
  const { count } = paper.bufferedPageRange();
  const write = (text: string, align: Style['align']): void =>
    paragraph(paper, text, MEASURE, { size: 7.5, ink: 'muted', align }).draw(PAGE.margin, FOOT);
  for (let page = 0; page < count; page++) {
    paper.switchToPage(page);
    write(`${name} · Amounts are in Canadian dollars`, 'left');
    write(`Page ${page + 1} of ${count}`, 'right');
  }
}

/** `payUrl` is where it can be paid by card, if cards are taken. */
export function drawInvoice(invoice: Invoice, payUrl: string | null): Promise<Buffer> {
  const name = `${invoice.status === 'void' ? 'Void invoice' : invoiceTitle(invoice)} ${invoice.number}`;
  return drawPdf(name, [PAGE.width, PAGE.height], (paper) => {
    const heads = columnHeads(paper);
    const lines = invoice.lines.map((line) => invoiceLine(paper, line));
    // The last line stays with the totals, so that they never stand alone on a page.
    const ending = stack(...lines.splice(-1), invoiceClose(paper, invoice, payUrl));
    const continued = paragraph(paper, `${name}, continued`, MEASURE, {
      size: 11,
      weight: 'semibold',
    });

    flow(
      paper,
      [invoiceHead(paper, invoice), heads, ...lines, ending],
      stack(continued, 18, heads),
    );
    drawFeet(paper, name);
  });
}
