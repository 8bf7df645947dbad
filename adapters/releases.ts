const SETTLE_MS = 1000;

/** Keeps the web app in the browser's cache, and moves to a new release when that interrupts nothing. */
export function followReleases(): void {
  const { serviceWorker } = navigator;
  let running = serviceWorker?.controller;

  function reloadWhenIdle(): void {
    const isTyping = document.querySelector('[aria-modal]') !== null;
    const isBusy = location.pathname.startsWith('/project/') && !document.hidden;
    if (isTyping || isBusy) setTimeout(reloadWhenIdle, SETTLE_MS);
    else location.reload();
  }

  // Offline this fails, and the release in the cache carries on.
  const check = (): Promise<unknown> =>
    serviceWorker
      ?.register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);

  serviceWorker?.addEventListener('controllerchange', () => {
    if (running) reloadWhenIdle();
    running = serviceWorker.controller;
  });
  document.addEventListener('visibilitychange', () => document.hidden || check());
  addEventListener('online', check);
  addEventListener('load', () => setTimeout(check, SETTLE_MS / 2));
}
