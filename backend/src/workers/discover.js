import { withCleanups } from '../platform/cleanups.js';
import { checkAlertsOf, startSendingAlerts } from '../services/discover/alerts.js';
import { startIndexFeed } from '../services/discover/feed/indexFeed.js';
import { tellWatchers } from '../services/discover/watching.js';

function onStateChange(state) {
  tellWatchers(state);
  if (state.status === 'available') checkAlertsOf(state.id);
}

export async function start() {
  const { stop } = await withCleanups(async (onStop) => {
    onStop(startSendingAlerts());
    onStop(await startIndexFeed({ onStateChange }));
  });
  return stop;
}
