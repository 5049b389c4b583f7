/** The words of a text without case, accents or punctuation, for comparing what people type. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’ʼ]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~·–—“”]+/)
    .filter(Boolean);
}

/** "TL" for "The Tin Lantern" */
export function initialsOf(name: string): string {
  const words = plainWords(name.replace(/^the /i, '')).slice(0, 2);
  return words.map((word) => [...word.normalize('NFC')][0]?.toUpperCase()).join('');
}

/** "1 listing", "3 listings" */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Adds the full stop that a name like "Sideways Trap Co." or a typed reason may already have. */
export function asSentence(text: string): string {
  return /[.!?。]$/.test(text) ? text : `${text}.`;
}

/** "LT-2701-0147" or "INV-2027-0042" */
export function serialNumber(series: string, count: number): string {
  return `${series}-${String(count).padStart(4, '0')}`;
}
