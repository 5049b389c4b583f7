import { prepareWebApp } from '../../../dev/web/prepare-web-app';

/** Once for the run, so that every worker serves the same build. */
export default async function globalSetup(): Promise<void> {
  process.env.TEST_WEB_ROOT = await prepareWebApp();
}
