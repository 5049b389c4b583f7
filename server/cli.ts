#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import manifest from '../package.json';
import { backUpDatabase } from './database/back-up-database';
import { serve } from './serve';
import { readDatabaseUrl, readSettings } from './settings';

const USAGE = `Usage: tidecall <command>

Commands:
  serve          Run the API and the web app
  backup FILE    Write a consistent copy of the SQLite database, even while serving

Options:
  -h, --help     Show this help
  -v, --version  Show the version

Settings come from the environment, or from a .env file in the working folder.
Each is explained in ${fileURLToPath(new URL('../../.env.example', import.meta.url))}`;

async function serveUntilSignalled(): Promise<void> {
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const server = await serve(readSettings(process.env), {
    webRoot: existsSync(webRoot) ? webRoot : null,
  });
  const signal = await new Promise((resolve) => {
    // Not `once`: under npm, Ctrl+C arrives twice, and the second would end the process.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  server.context.log.info({ signal }, 'Finishing the work under way');
  await server.close();
  // The SMS module may have left a socket or a timer open.
  process.exit(0);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(manifest.version);

  // The database and its backups hold personal data, so new files get owner-only permissions.
  process.umask(0o077);
  if (existsSync('.env')) process.loadEnvFile('.env');
  const [command, file, ...extra] = positionals;
  if (command === 'serve' && !file) return serveUntilSignalled();
  if (command === 'backup' && file && extra.length === 0) {
    await backUpDatabase(readDatabaseUrl(process.env), file);
    return console.log(`Backed up to ${file}`);
  }
  throw new Error(USAGE);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
