import { readdirSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { fromRoot } from '../paths';

type Notes = z.core.$ZodRegistry<{ id?: string; description?: string }>;

/** Each is described once, and linked from the calls. `Order` is `orderSchema`. */
const RECORDS = [
  ...['User', 'Person', 'Restaurant', 'Harvester', 'Listing', 'Order', 'OrderLine'],
  ...['HarvestRequest', 'Lot', 'Stop', 'Invoice', 'InvoiceLine', 'Notice', 'Unread', 'StuckLetter'],
];

// A field that is only a name shares its schema with others, which its comment does not describe.
const COMMENTED_FIELD = /\/\*\* (.+) \*\/\s+(\w+): [\w.\s]+\(/g;

function noteDeclaration(notes: Notes, source: string, exported: Record<string, unknown>): void {
  const name = /^export const (\w+)Schema =/.exec(source)?.[1];
  const schema = exported[`${name}Schema`];
  if (!(schema instanceof z.ZodObject)) return;

  const id = RECORDS.find((record) => record.toLowerCase() === name?.toLowerCase());
  if (id) notes.add(schema, { id });
  for (const [, description, field = ''] of source.matchAll(COMMENTED_FIELD)) {
    if (field in schema.shape) notes.add(schema.shape[field], { description });
  }
}

/** Fields are described by their comments, which unlike `.describe()` add nothing to the app. */
export async function readSchemaNotes(): Promise<Notes> {
  const notes: Notes = z.registry();
  const files = readdirSync(fromRoot('domain/schemas')).filter((file) => !file.includes('.test.'));
  for (const path of files.map((file) => fromRoot('domain/schemas', file))) {
    const exported = await import(pathToFileURL(path).href);
    const declarations = readFileSync(path, 'utf8').split(/^(?=export |const )/m);
    for (const source of declarations) noteDeclaration(notes, source, exported);
  }
  return notes;
}
