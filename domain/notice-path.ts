import type { NoticeRecord } from './schemas/notices';

const PATHS: Record<NoticeRecord['type'], (id: string) => string> = {
  order: (id) => `/order/${id}`,
  request: (id) => `/request/${id}`,
  invoice: (id) => `/invoice/${id}`,
  restaurant: (id) => `/restaurants/${id}`,
  person: () => '/people',
};

/** Where in the app a notice, and the link in its mail, lead. */
export function noticePath(record: NoticeRecord | null): string {
  return record ? PATHS[record.type](record.id) : '/';
}

/** The link that leads from the card page back into the phone app. */
export function invoiceAppLink(id: string): string {
  return `tidecall:/${PATHS.invoice(id)}`;
}
