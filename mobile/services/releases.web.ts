import { HOUR, SECOND } from '@tidecall/domain/calendar';
import { watchAwake } from './wake';

const PAUSE = 30 * SECOND;

/** Absent over plain http, as on a LAN. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

function lookForRelease(): void {
  workers
    ?.register('/service-worker.js')
    .then((registration) => registration.update())
    // Offline, there is nothing to find.
    .catch(() => undefined);
}

/**
 * Installs the service worker, which keeps the app for opening offline. Once that has fetched a new
 * release, the page reloads: at once if it is untouched, or else in a pause at a resting path.
 */
export function watchReleases(restingPaths: readonly string[]): void {
  let running = workers?.controller;
  let touchedAt: number | undefined;
  for (const type of ['pointerdown', 'keydown', 'input', 'wheel']) {
    addEventListener(type, () => (touchedAt = performance.now()), { capture: true });
  }

  function reloadAtRest(): void {
    const atRest =
      touchedAt === undefined ||
      (performance.now() - touchedAt > PAUSE &&
        restingPaths.includes(location.pathname) &&
        !document.querySelector('[role=dialog]'));
    if (atRest) location.reload();
    else setTimeout(reloadAtRest, SECOND);
  }

  workers?.addEventListener('controllerchange', () => {
    if (running) reloadAtRest();
    running = workers.controller;
  });
  // The first screen has the network and the processor to itself.
  setTimeout(lookForRelease, 2 * SECOND);
  setInterval(lookForRelease, HOUR);
  watchAwake((awake) => awake && lookForRelease());
}
