/** Written by tools/web/build.ts. */
const SERVICE_WORKER_URL = 'sw.js';

/** Caches the app for offline use. A new version takes effect at the next load, never by force. */
export function registerServiceWorker(): void {
  // Insecure origins have no service workers.
  if (!('serviceWorker' in navigator)) return;
  // After the load event, so that precaching does not compete with the first paint.
  window.addEventListener('load', () => {
    navigator.serviceWorker
      .register(SERVICE_WORKER_URL)
      .catch((error) => console.warn(`Registering ${SERVICE_WORKER_URL} failed.`, error));
  });
}
