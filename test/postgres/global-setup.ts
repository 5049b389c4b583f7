import { startPostgres } from '../support/postgres';

export default async function setup(): Promise<() => Promise<void>> {
  const { url, stop } = await startPostgres();
  process.env.TIDECALL_TESTS_RUN_ON = url;
  return stop;
}
