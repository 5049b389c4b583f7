import { formatMoney, formatUnitPrice } from '@tidecall/domain/money';
import { speciesPicture } from '@tidecall/domain/pictures/species-picture';
import { formatQty } from '@tidecall/domain/quantity';
import type { InvoiceLine } from '@tidecall/domain/schemas/invoices';
import { MEASURE } from './invoice-page';
import { row, rule, stack, type Block } from './layout';
import { drawPanel, type Paper } from './paper';
import { drawPicture } from './pictures';
import { figure, label, paragraph } from './text';

const TILE = { width: 50, height: 36 };
const ITEM = { left: 62, width: 206 };
const NUMBER_WIDTH = 76;
const [QUANTITY, PRICE, AMOUNT] = [272, 358, MEASURE - NUMBER_WIDTH];

export function columnHeads(paper: Paper): Block {
  const head = (name: string): Block => label(paper, name, NUMBER_WIDTH, { align: 'right' });
  const heads = row(
    [0, label(paper, 'Item', ITEM.width)],
    [QUANTITY, head('Delivered')],
    [PRICE, head('Price')],
    [AMOUNT, head('Amount')],
  );
  return stack(heads, 6, rule(paper, MEASURE));
}

function tile(paper: Paper, { species, category }: InvoiceLine): Block {
  return {
    height: TILE.height,
    draw(x, y) {
      drawPanel(paper, { ...TILE, x, y }, category, 8);
      const inset = { ...TILE, x: x + 2, y, width: TILE.width - 4 };
      drawPicture(paper, speciesPicture(species, category), inset);
    },
  };
}

export function invoiceLine(paper: Paper, line: InvoiceLine): Block {
  const detail = (text: string): Block =>
    paragraph(paper, text, ITEM.width, { size: 8, ink: 'muted' });
  const number = (text: string, weight?: 'semibold'): Block =>
    figure(paper, text, NUMBER_WIDTH, { size: 9.5, leading: 1.45, align: 'right', weight });
  const item = stack(
    paragraph(paper, line.species, ITEM.width, { size: 10, weight: 'semibold' }),
    1,
    detail(`${line.form} · ${line.harvesterName}`),
    line.lotCode ? detail(`Lot ${line.lotCode}`) : 0,
  );
  const cells = row(
    [0, tile(paper, line)],
    [ITEM.left, item],
    [QUANTITY, number(formatQty(line.deliveredQty, line.unit))],
    [PRICE, number(formatUnitPrice(line.unitPrice, line.unit))],
    [AMOUNT, number(formatMoney(line.amount), 'semibold')],
  );
  return stack(8, cells, 8, rule(paper, MEASURE));
}
