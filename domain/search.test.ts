import { expect, test } from 'vitest';
import { matcherFor, searchText, speciesSearchText } from './search';
import { SPECIES } from './species';

const find = (typed: string) =>
  SPECIES.map(({ name }) => name).filter((name) => matcherFor(typed)(speciesSearchText(name)));

test.each([
  ['black cod', ['Sablefish']],
  ['BlackCod', ['Sablefish']],
  ['sable fish', ['Sablefish']],
  ['uni', ['Red sea urchin', 'Green sea urchin']],
  ['  OYSTERS ', ['Pacific oyster', 'Kumamoto oyster']],
  ['octopuses', ['Giant Pacific octopus']],
  ['prawns, spot', ['Spot prawn']],
  ['géoduck', ['Geoduck']],
  ['lobster', []],
])('"%s" finds %j', (typed, names) => {
  expect(find(typed)).toEqual(names);
});

test('a species is found at every keystroke of each of its names, and in the plural', () => {
  for (const { name, alsoCalled } of SPECIES) {
    for (const typed of [name, ...alsoCalled].map((each) => `${each}s`)) {
      for (let length = 1; length <= typed.length; length++)
        expect(find(typed.slice(0, length))).toContain(name);
    }
  }
});

test('a place is found without its accents or apostrophes', () => {
  expect(matcherFor('skwxwu7mesh')(searchText('Sḵwx̱wú7mesh'))).toBe(true);
  expect(matcherFor("o'neil")(searchText('O’Neil Fishing'))).toBe(true);
  expect(matcherFor('海港')(searchText('海港 Phở Việt'))).toBe(true);
});
