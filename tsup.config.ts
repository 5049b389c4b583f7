import { defineConfig } from 'tsup';

export default defineConfig({
  entry: ['server/cli.ts'],
  outDir: 'dist/server',
  format: 'esm',
  target: 'node20',
  clean: true,
  // A workspace of TypeScript sources, which an installed release does not have.
  noExternal: [/^@tidecall\/domain/],
});
