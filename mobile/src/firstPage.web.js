// Routes are fetched on demand. Naming these here puts them in the first script, so that Discover
// and a profile open with no further download.
import './app/_layout';
import './app/(member)/_layout';
import './app/(member)/(tabs)/_layout';
import './app/(member)/(tabs)/index';
import './app/(member)/expert/[id]';

// Expo gathers all that any two on-demand chunks share into one large script, and would load it up
// front. The web build lists it in a meta tag instead, followed by the other screens' chunks.
const laterCode = document.querySelector('meta[name="later-code"]')?.content.split(' ');

function prefetchLaterCode() {
  for (const href of laterCode) {
    document.head.append(Object.assign(document.createElement('link'), { rel: 'prefetch', href }));
  }
}

if (laterCode) {
  const loaderName = `${globalThis.__METRO_GLOBAL_PREFIX__}__loadBundleAsync`;
  const load = globalThis[loaderName];
  globalThis[loaderName] = (chunk) => Promise.all([load(laterCode[0]), load(chunk)]);
  // Once the member is using the app, other screens should open at once, and offline too.
  window.addEventListener('pointerdown', prefetchLaterCode, { once: true });
}
