import { join } from 'node:path';
import { defineConfig } from 'tsup';
import { copyFonts } from './scripts/copy-fonts';

export default defineConfig(({ outDir = 'dist/server' }) => ({
  entry: ['server/cli.ts'],
  outDir,
  format: 'esm',
  target: 'node20',
  clean: true,
  // A workspace of TypeScript sources, which an installed release does not have.
  noExternal: [/^@tidecall\/domain/],
  env: { BUNDLED_FONTS: 'fonts/' },
  onSuccess: () => copyFonts(join(outDir, 'fonts')),
}));
