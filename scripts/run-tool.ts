import { execa } from 'execa';
import { fromRoot } from './paths';

export interface ToolOptions {
  cwd?: string;
  env?: Record<string, string | undefined>;
}

/** Runs an installed tool quietly. When it fails, the error holds all that it printed. */
export async function runTool(
  tool: string,
  args: string[],
  options: ToolOptions = {},
): Promise<void> {
  const result = await execa(tool, args, {
    cwd: fromRoot(),
    ...options,
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    reject: false,
  });
  if (result.failed) throw new Error(`${result.shortMessage}\n\n${result.all}`);
}
