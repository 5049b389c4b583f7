import { LIMITS } from './limits';
import { namesUnit, UNIT_WORDS, type Unit } from './units';

/** What a person's typing means, or why it cannot be told. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

// Each captures the whole part, with any separators of thousands, and the decimals.
const SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d*)$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2}),(\d{3})$/;

interface Kind {
  /** Captures the number and the unit typed after it. */
  pattern: RegExp;
  decimals: number;
  largest: number;
  unreadable: string;
  tooFine: string;
  tooLarge: string;
}

const QUANTITY: Kind = {
  pattern: /^([\d.,\s]+)([a-z#]+\.?)?$/i,
  decimals: 3,
  largest: LIMITS.quantity * 1000,
  unreadable: 'Type a quantity, like 2 or 1.5.',
  tooFine: 'A quantity has at most three decimals.',
  tooLarge: 'A quantity can be at most 100,000.',
};

const PRICE: Kind = {
  pattern: /^(?:cad|ca?\$|\$)?([\d.,\s]+)\$?(?: ?cad)? ?(?:(?:\/|per) ?)?([a-z#]+\.?)?$/i,
  decimals: 2,
  largest: LIMITS.priceCents,
  unreadable: 'Type a price, like 30 or 17.50.',
  tooFine: 'A price has at most two decimals.',
  tooLarge: 'A price can be at most $10,000.',
};

/** Reads a number as a whole count of its smallest part: cents, or thousandths. */
function readScaled(text: string, unit: Unit, kind: Kind): Reading<number> {
  const [, digits = '', typedUnit] = kind.pattern.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
  const number = digits.trim();
  const parts = SPELLINGS.map((spelling) => spelling.exec(number)).find(Boolean);
  if (!parts || !/\d/.test(number)) return { problem: kind.unreadable };

  if (typedUnit && !namesUnit(typedUnit, unit)) {
    return { problem: `This is sold by the ${UNIT_WORDS[unit].one}, not in “${typedUnit}”.` };
  }
  if (THOUSANDS_OR_DECIMALS.test(number)) {
    const [large, small] = [number.replace(',', ''), Number(number.replace(',', '.'))];
    return { problem: `${number} could mean ${large} or ${small}. Type the one you mean.` };
  }

  const [, whole = '', decimals = ''] = parts;
  if (decimals.length > kind.decimals) return { problem: kind.tooFine };
  const value = Number(whole.replace(/\D/g, '') + decimals.padEnd(kind.decimals, '0'));
  return value > kind.largest ? { problem: kind.tooLarge } : { value };
}

export function readQuantity(text: string, unit: Unit): Reading<number> {
  const reading = readScaled(text, unit, QUANTITY);
  return reading.value === undefined ? reading : { value: reading.value / 1000 };
}

/** A price for one unit, in cents. */
export function readPrice(text: string, unit: Unit): Reading<number> {
  return readScaled(text, unit, PRICE);
}
