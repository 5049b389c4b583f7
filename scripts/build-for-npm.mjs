// npm's `prepare` and `prestart`. It runs before anything is installed, so it imports only from Node.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const NEEDS_A_BUILD = {
  // An install from git runs no other hook, but `npm ci` runs this one too. Only packing sets this.
  prepare: Boolean(process.env.npm_package_resolved) && !process.env.npm_config_ignore_scripts,
  prestart: !['dist/server/cli.js', 'dist/web/index.html'].every(existsSync),
};

if (NEEDS_A_BUILD[process.env.npm_lifecycle_event]) {
  const { status } = spawnSync('npm run build', {
    shell: true,
    // Scripts read the tarball's name from the standard output of `npm pack`.
    stdio: ['ignore', process.stderr, process.stderr],
    // The build may install its own packages, which is neither a global install nor packing.
    env: { ...process.env, npm_config_global: 'false', npm_package_resolved: '' },
  });
  process.exitCode = status ?? 1;
}
