// Word processors paste their line and page breaks as the rarer of these.
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /[^\t\n -~\u00a0-\ufffd]/g;
// Phones wrap a copied number in marks of direction, which can also turn a whole sentence around.
const UNSEEN = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
const PAIR_OR_HALF = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
// Joiners, selectors and fillers shape the letters beside them, and show nothing by themselves.
const VISIBLE = /[^\ufe00-\ufe0f\s\u115f\u1160\u2800\u3164\uffa0\u200c\u200d]/;

/** Typed or pasted text as its writer saw it, fit to store on either engine and to show to others. */
export function plainText(text: string): string {
  const plain = text
    .replace(PAIR_OR_HALF, '$1')
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, '')
    .replace(UNSEEN, '');
  return VISIBLE.test(plain) ? plain.trim() : '';
}

export function plainLine(text: string): string {
  return plainText(text).replace(/\s+/g, ' ');
}
