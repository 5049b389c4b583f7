import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { referenceFiles } from './reference-files';

test("the API reference says what the routes' schemas do", async () => {
  for (const { path, content } of await referenceFiles()) {
    expect(readFileSync(path, 'utf8'), 'Out of date: run `npm run docs`').toBe(content);
  }
});
