/** A phone gives no warning before it ends an app. */
export function askBeforeUnloading(): () => void {
  return () => undefined;
}
