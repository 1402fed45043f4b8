/// <reference lib="webworker" />
// Keeps the whole build in the browser, so that every screen works with the server stopped.
import { cacheNames, clientsClaim } from 'workbox-core';
import {
  PrecacheController,
  PrecacheFallbackPlugin,
  PrecacheRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Set by scripts/lib/offlineApp.ts. */
declare const BUILD_FILES: PrecacheEntry[];
declare const APP_SCRIPT: string;

/** A stopped server refuses at once. This is for one that hangs. */
const PATIENCE_SECONDS = 3;

const stored = new PrecacheController();
// Not precache(), which would delete the last build from under the pages that still run it.
stored.addToCacheList(BUILD_FILES);

// A build that is stored whole is the one that the next launch gets. No open page is reloaded for it.
self.addEventListener('install', (event) => {
  event.waitUntil(stored.install(event).then(() => self.skipWaiting()));
});
clientsClaim();
// The page is then asked for while this worker is still starting.
self.addEventListener('activate', (event) => event.waitUntil(self.registration.navigationPreload.enable()));

/**
 * Chromium compiles all of a script that is stored during the install, and loading all that slows a launch by a
 * third. Stored again afterwards, it keeps only what a launch runs.
 */
async function storeLaunchScriptAgain(): Promise<void> {
  const script = await stored.matchPrecache(APP_SCRIPT);
  if (script) await (await caches.open(cacheNames.precache)).put(APP_SCRIPT, script);
}
self.addEventListener('activate', (event) => event.waitUntil(storeLaunchScriptAgain()));

// The page comes from the server while that runs, so a reload is all that a new version takes.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PATIENCE_SECONDS,
      plugins: [
        { fetchDidSucceed: async ({ response }) => (response.ok ? response : Promise.reject(response)) },
        new PrecacheFallbackPlugin({ fallbackURL: '/index.html', precacheController: stored }),
      ],
    }),
  ),
);
registerRoute(new PrecacheRoute(stored));
// A page that was opened before this build still asks for its own files, which the server no longer has.
const server = new NetworkOnly();
registerRoute(
  ({ sameOrigin }) => sameOrigin,
  async (options) => (await caches.match(options.request)) ?? server.handle(options),
);

/** Earlier builds are deleted once the only open page runs this one, and no later one is being stored. */
async function deleteEarlierBuilds(event: ExtendableMessageEvent): Promise<void> {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const isAlone = pages.every(({ id }) => id === (event.source as Client).id);
  const runsThisBuild = stored.getCacheKeyForURL(String(event.data)) !== undefined;
  if (isAlone && runsThisBuild && !self.registration.installing) await stored.activate(event);
}

// Each page sends the address of its script.
self.addEventListener('message', (event) => event.waitUntil(deleteEarlierBuilds(event)));
