import { isEmail } from '@tidecall/domain/contact';
import { printInvoice } from '../../adapters/pdf/print';
import type { Context } from '../../context';
import type { Letter } from './letter';
import { letterHtml } from './letter-html';

export function canReach({ sms }: Context, contact: string): boolean {
  return isEmail(contact) || sms !== null;
}

/** Sends at once, by mail or as a text message. Anything that can wait goes by the outbox. */
export async function sendLetter(context: Context, to: string, letter: Letter): Promise<void> {
  const { publicUrl, seller } = context.settings;
  const url = publicUrl + letter.link.path;

  if (!isEmail(to)) {
    if (!context.sms) throw new Error('No SMS sender is set.');
    return context.sms.send({ to, text: `${letter.subject}. ${letter.message} ${url}` });
  }

  const signature = [seller.name, seller.phone, seller.email].filter(Boolean).join(' · ');
  const facts = letter.facts?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const link = `${letter.link.label}: ${url}`;
  return context.mail.send({
    to,
    subject: letter.subject,
    text: [letter.subject, letter.message, facts, link, signature].filter(Boolean).join('\n\n'),
    html: letterHtml(letter, url, signature),
    ...(letter.invoice && { attachments: [await printInvoice(context, letter.invoice)] }),
  });
}
