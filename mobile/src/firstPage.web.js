// Routes are fetched on demand. Naming these here puts them in the first script, so that Discover
// and a profile open with no further download.
import * as rootLayout from './app/_layout';
import * as memberLayout from './app/(member)/_layout';
import * as tabsLayout from './app/(member)/(tabs)/_layout';
import * as discover from './app/(member)/(tabs)/index';
import * as profile from './app/(member)/expert/[id]';

// Tree shaking keeps only what is used.
globalThis.firstPageRoutes = [rootLayout, memberLayout, tabsLayout, discover, profile];

// Expo gathers all that any two on-demand chunks share into one large script, and would load it up
// front. The web build names it in a meta tag instead, and it is loaded with the first such chunk.
const sharedCode = document.querySelector('meta[name="shared-code"]')?.content;

if (sharedCode) {
  const loaderName = `${globalThis.__METRO_GLOBAL_PREFIX__}__loadBundleAsync`;
  const load = globalThis[loaderName];
  globalThis[loaderName] = (chunk) => Promise.all([load(sharedCode), load(chunk)]);

  const prefetch = Object.assign(document.createElement('link'), {
    rel: 'prefetch',
    href: sharedCode,
  });
  window.addEventListener('pointerdown', () => document.head.append(prefetch), { once: true });
}
