import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { fromRoot } from '../../scripts/paths';
import { runTool } from '../../scripts/run-tool';

/** The release's server, built inside the checkout so that it finds its packages. */
export async function buildServer(...options: string[]) {
  mkdirSync(fromRoot('.cache'), { recursive: true });
  const release = mkdtempSync(fromRoot('.cache/release-'));
  const folder = join(release, 'server');
  await runTool('tsup', ['--out-dir', folder, ...options]);
  const remove = () => rmSync(release, { recursive: true, force: true });
  return { folder, cli: join(folder, 'cli.js'), remove };
}

/** Runs a command, with only these settings, until it prints the address that it listens on. */
export async function startProcess(
  [program = '', ...args]: string[],
  { cwd, env, onLine }: { cwd: string; env?: NodeJS.ProcessEnv; onLine?: (line: string) => void },
) {
  const child = execa(program, args, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    extendEnv: false,
    stderr: 'inherit',
    buffer: false,
    reject: false,
    forceKillAfterDelay: 30_000,
  });
  const lines = createInterface(child.stdout);
  if (onLine) lines.on('line', onLine);

  const url = await new Promise<string>((resolve, reject) => {
    lines.on('line', (line) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    void child.then(({ command }) => reject(new Error(`${command} did not start.`)));
  });

  /** Gives the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return (await child).exitCode;
  }
  return { url, pid: child.pid, stop };
}
