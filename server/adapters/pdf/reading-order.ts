import type { Run } from './fonts';

const RIGHT_TO_LEFT = /\p{Script=Arabic}|\p{Script=Hebrew}/u;
const LETTER = /\p{L}/u;

/**
 * A line's runs from left to right. fontkit turns each Arabic or Hebrew word around, but a space
 * belongs to another font, so the words of such a name come as separate runs.
 */
export function leftToRight(runs: readonly Run[]): Run[] {
  const turned = runs.map(({ text }) => RIGHT_TO_LEFT.test(text));
  const start = turned.indexOf(true);
  if (start < 0) return [...runs];
  const next = runs.findIndex(({ text }, at) => at > start && !turned[at] && LETTER.test(text));
  const end = turned.lastIndexOf(true, next) + 1;
  return [
    ...runs.slice(0, start),
    ...runs.slice(start, end).reverse(),
    ...leftToRight(runs.slice(end)),
  ];
}
