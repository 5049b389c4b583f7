/** `npm run build`: the release, in dist/. */
import { resolve } from 'node:path';
import { exportWeb } from './export-web';
import { fromRoot } from './paths';
import { exitWith, withProgress } from './progress';
import { runTool } from './run-tool';

const { TIDECALL_API_URL, TIDECALL_PUSH_MODULE } = process.env;
const settings = {
  TIDECALL_API_URL,
  // Expo runs in mobile/, where a relative path would name another file.
  TIDECALL_PUSH_MODULE: TIDECALL_PUSH_MODULE && resolve(TIDECALL_PUSH_MODULE),
};

await Promise.all([
  withProgress('Building the server into dist/server', () => runTool('tsup', [])),
  withProgress('Building the web app into dist/web', () =>
    exportWeb(fromRoot('dist/web'), settings, 'smallest'),
  ),
]).catch(exitWith);
