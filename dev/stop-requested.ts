/** Resolves on Ctrl+C or SIGTERM, in place of the process ending there and then. */
export function stopRequested(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
