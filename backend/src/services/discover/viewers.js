import { LRUCache } from 'lru-cache';
import { User } from '../../models/User.js';
import { listBlockedEitherWay } from '../members/contact.js';

// The feed drops an entry when the account or a block changes, so a search reads no database.
const viewers = new LRUCache({ max: 50_000 });

async function readViewer(userId) {
  const [user, blockedIds] = await Promise.all([
    User.findById(userId, 'industries timezone').lean(),
    listBlockedEitherWay(userId),
  ]);
  return {
    interests: user.industries,
    timezone: user.timezone,
    hiddenIds: [userId, ...blockedIds],
  };
}

/** What a search needs to know about who is asking: `{ interests, timezone, hiddenIds }`. */
export function viewerOf(userId) {
  let viewer = viewers.get(userId);
  if (!viewer) {
    viewers.set(userId, (viewer = readViewer(userId)));
    viewer.catch(() => viewers.delete(userId));
  }
  return viewer;
}

/** Forgets these accounts, or all of them. */
export function forgetViewers(userIds) {
  if (userIds) for (const userId of userIds) viewers.delete(userId);
  else viewers.clear();
}
