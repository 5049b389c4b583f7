import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitIntoChunks } from './split-bundle';

const PRELUDE = 'var __DEV__=false;\n';
const START_CALLS = '__r(1);\n__r(0);';

const defineModule = (text) => `__d(function(){return ${JSON.stringify(text)}});\n`;
const createBundle = (texts) => PRELUDE + texts.map(defineModule).join('') + START_CALLS;

test('the chunks concatenate to the bundle', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), fc.nat(200), (texts, maxLength) => {
      const bundle = createBundle(texts);
      expect(splitIntoChunks(bundle, maxLength).join('')).toBe(bundle);
    }),
    { seed: 1 },
  );
});

test('a chunk takes whole modules up to maxLength, and the start calls are the last chunk', () => {
  const maxLength = 2 * defineModule('a').length;

  expect(splitIntoChunks(createBundle(['a', 'b', 'c']), maxLength)).toEqual([
    PRELUDE + defineModule('a'),
    defineModule('b') + defineModule('c'),
    START_CALLS,
  ]);
});

test('a module that contains the text of a boundary is not split', () => {
  const text = '__d( __r(';

  expect(splitIntoChunks(createBundle([text]), 1)).toContain(defineModule(text));
});

test('a bundle with no start call is rejected', () => {
  expect(() => splitIntoChunks(PRELUDE, 100)).toThrow('no top-level __r() call');
});
