import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import { build } from 'tsup';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json';
import { fromRoot } from '../../scripts/paths';
import { buildServer } from '../support/release';
import { tempFolder } from '../support/temp-folder';

interface Metafile {
  inputs: Record<string, unknown>;
  outputs: Record<string, { imports: { path: string; external?: boolean }[] }>;
}

/** What went into a build: the top-level folders of its sources, and the packages that it loads. */
function contentsOf(folder: string) {
  const meta: Metafile = JSON.parse(readFileSync(join(folder, 'metafile-esm.json'), 'utf8'));
  const packages = Object.values(meta.outputs)
    .flatMap(({ imports }) => imports.filter(({ external, path }) => external && !isBuiltin(path)))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)?.[0]);
  const sources = Object.keys(meta.inputs).map((path) => path.split('/')[0]);
  return { sources: new Set(sources), packages: new Set(packages) };
}

test("the server is built from server/ and domain/, and the package's dependencies are just its own", async () => {
  const { folder, remove } = await buildServer('--metafile');
  onTestFinished(remove);
  const { sources, packages } = contentsOf(folder);
  expect(sources).toEqual(new Set(['server', 'domain', 'package.json']));
  // A peer of fastify-type-provider-zod.
  packages.add('@fastify/swagger');
  expect(packages).toEqual(new Set(Object.keys(manifest.dependencies)));
});

test("on every platform, the app's routes lead only to mobile/ and domain/", async () => {
  const outDir = tempFolder();
  const twins = 'mobile/**/*.{web,native,ios,android}.{ts,tsx}';
  const files = globSync(['mobile/app/**/*.tsx', twins], { ignore: '**/node_modules' });
  await build({
    config: false,
    entry: Object.fromEntries(files.entries()),
    tsconfig: 'mobile/tsconfig.json',
    format: 'esm',
    outDir,
    metafile: true,
    silent: true,
    // Anything but a relative path, the app's alias or a workspace.
    external: [/^(?!\.|@\/|@tidecall\/|mobile\/)/],
  });
  expect(contentsOf(outDir).sources).toEqual(new Set(['mobile', 'domain']));
});

test('the tarball holds the two builds and what an operator reads, and no sources', async () => {
  const { stdout } = await execa({ cwd: fromRoot() })`npm pack --dry-run --json --ignore-scripts`;
  const [{ files }]: [{ files: { path: string }[] }] = JSON.parse(stdout);
  const shipped = /^(dist\/(server|web)\/|docs\/\w+\.md$|README|LICENSE)/;
  expect(files.map(({ path }) => path).filter((path) => !shipped.test(path))).toEqual([
    '.env.example',
    'package.json',
    'scripts/build-for-npm.mjs',
  ]);
});
