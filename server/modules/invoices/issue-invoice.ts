import { deliveryTotals } from '@tidecall/domain/delivery-rules';
import { invoiceDates, invoiceSeries } from '@tidecall/domain/invoice-states';
import { lineAmount } from '@tidecall/domain/money';
import { toThousandths } from '@tidecall/domain/quantity';
import type { Invoice, Parties } from '@tidecall/domain/schemas/invoices';
import type { Order } from '@tidecall/domain/schemas/orders';
import { AREA_NAMES } from '@tidecall/domain/service-area';
import { serialNumber } from '@tidecall/domain/words';
import { newId, toInstant } from '../../database/columns';
import { nextCount } from '../../database/next-count';
import type { RestaurantRow } from '../../database/tables/accounts';
import type { Tx } from '../../database/transact';
import { getRestaurantRow } from '../restaurants/queries';
import { invoiceIssued } from './news';
import { getInvoice } from './queries';
import { tellAccounts } from './tell-accounts';

function buyerOf(restaurant: RestaurantRow): Parties['buyer'] {
  const { name, address, area, postalCode, billingEmail: email } = restaurant;
  return { name, email, address: `${address}, ${AREA_NAMES[area]}, BC ${postalCode}` };
}

/** Bills a delivered order. All that the invoice shows is copied, so that no later edit changes it. */
export async function issueInvoice(tx: Tx, order: Order): Promise<Invoice> {
  const { seller, gstPercent } = tx.settings;
  const restaurant = await getRestaurantRow(tx, order.restaurantId);
  const id = newId();
  const dates = invoiceDates(tx.now);
  const series = invoiceSeries(dates.issueDate);
  const parties: Parties = { seller, buyer: buyerOf(restaurant) };
  const billed = order.lines.flatMap(({ deliveredQty, ...line }) =>
    deliveredQty ? { ...line, deliveredQty } : [],
  );

  await tx.db
    .insertInto('invoices')
    .values({
      ...dates,
      ...deliveryTotals(billed, gstPercent),
      id,
      number: serialNumber(series, await nextCount(tx, series)),
      restaurantId: restaurant.id,
      orderId: order.id,
      orderNumber: order.number,
      deliveryDate: order.deliveryDate,
      parties: JSON.stringify(parties),
      gstPercent: toThousandths(gstPercent),
      status: 'open',
      standing: 'unpaid',
      issuedAt: toInstant(tx.now),
    })
    .execute();
  const lines = billed.map((line, position) => ({
    invoiceId: id,
    position,
    lineId: line.id,
    species: line.species,
    category: line.category,
    form: line.form,
    harvesterName: line.harvesterName,
    lotCode: line.lotCode,
    unit: line.unit,
    unitPrice: line.unitPrice,
    deliveredQty: toThousandths(line.deliveredQty),
    amount: lineAmount(line.deliveredQty, line.unitPrice),
  }));
  await tx.db.insertInto('invoiceLines').values(lines).execute();

  const invoice = await getInvoice(tx, id);
  await tellAccounts(tx, invoice, invoiceIssued(invoice));
  return invoice;
}
