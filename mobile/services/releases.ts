/** A phone gets its releases from its app store. */
export function watchReleases(_restingPaths: readonly string[]): void {}
