import { expect, test } from 'vitest';
import { runsOf } from './fonts';
import { leftToRight } from './reading-order';

test.each(['ਪੰਜਾਬੀ ਢਾਬਾ', 'समुद्री रसोई', 'ร้านทะเล', 'رستوران دریا', 'דג הים'])(
  'each letter of %s has a shape',
  (name) => {
    const glyphs = runsOf(name).flatMap(({ font, text }) => font.layout(text).glyphs);
    expect(glyphs.length).toBeGreaterThan(5);
    expect(glyphs.map(({ id }) => id)).not.toContain(0);
  },
);

test('the words of a Persian name run from the right, within an English line', () => {
  const drawn = leftToRight(runsOf('For رستوران دریا Oyster Bar')).map(({ text }) => text);
  expect(drawn).toEqual(['For ', 'دریا', ' ', 'رستوران', ' Oyster Bar']);
});
