/** `npm run docs`: the API reference, from the routes' schemas. */
import { writeFileSync } from 'node:fs';
import { referenceFiles } from './reference-files';

for (const { path, content } of await referenceFiles()) {
  writeFileSync(path, content);
  console.log(`Wrote ${path}`);
}
