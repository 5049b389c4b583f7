/** A phone's own keyboard support already presses whatever has the focus. */
export function enableSpaceKey(): void {}
