export const CODE_LENGTH = 8;
export const RESEND_SECONDS = 60;

/** "+16045550123" from any usual way of writing it; a bare ten digits are North American. */
export function readPhone(text: string): string | undefined {
  const compact = text.replace(/[\s().\u2010-\u2015-]/g, '');
  const northAmerican = /^(?:\+?1)?([2-9]\d{9})$/.exec(compact);
  if (northAmerican) return `+1${northAmerican[1]}`;
  return /^\+[2-9]\d{7,14}$/.test(compact) ? compact : undefined;
}

/** A contact is an e-mail address or a phone number, as `contactField` leaves it. */
export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** "604-555-0123" for a North American number; any other contact as it is. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3');
}
