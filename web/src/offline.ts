// The service worker. It stores the app's own files, and never an answer of the API.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const APP_FILES: { url: string; revision: string | null }[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('stored.html')));
clientsClaim();
void skipWaiting();
