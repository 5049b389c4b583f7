export const UNITS = ['kg', 'lb', 'piece', 'dozen'] as const;
export type Unit = (typeof UNITS)[number];

interface UnitWords {
  one: string;
  many: string;
  /** As it follows a price. */
  short: string;
  /** Other ways that people type it. */
  typed: readonly string[];
}

export const UNIT_WORDS: Record<Unit, UnitWords> = {
  kg: { one: 'kg', many: 'kg', short: 'kg', typed: ['kilo', 'kilogram'] },
  lb: { one: 'lb', many: 'lb', short: 'lb', typed: ['pound', '#'] },
  piece: { one: 'piece', many: 'pieces', short: 'pc', typed: ['ea', 'each'] },
  dozen: { one: 'dozen', many: 'dozen', short: 'doz', typed: ['dz'] },
};

export function namesUnit(word: string, unit: Unit): boolean {
  const { one, short, typed } = UNIT_WORDS[unit];
  return [one, short, ...typed].includes(word.toLowerCase().replace(/s?\.?$/, ''));
}
