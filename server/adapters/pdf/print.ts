// The drawing code is imported on first use, so that the server starts without pdfkit or its fonts.
import { cardFileName, invoiceFileName } from '@tidecall/domain/documents';
import { noticePath } from '@tidecall/domain/notice-path';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';

export interface Pdf {
  filename: string;
  content: Buffer;
}

export async function printCard(lot: Lot, restaurantName?: string): Promise<Pdf> {
  const { drawCard } = await import('./card');
  return { filename: cardFileName(lot), content: await drawCard(lot, restaurantName) };
}

export async function printInvoice(
  { processor, settings }: Context,
  invoice: Invoice,
): Promise<Pdf> {
  const { drawInvoice } = await import('./invoice');
  const payUrl = processor && settings.publicUrl + noticePath({ type: 'invoice', id: invoice.id });
  return { filename: invoiceFileName(invoice), content: await drawInvoice(invoice, payUrl) };
}
