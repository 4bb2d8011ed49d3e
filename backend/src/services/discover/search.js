import { clock } from '../../platform/clock.js';
import { invalid } from '../../platform/errors.js';
import { bookableBefore } from './bookableBefore.js';
import { readCursor, writeCursor } from './cursor.js';
import { expertIndex } from './feed/indexFeed.js';
import { pageJson } from './index/pageJson.js';
import { dayOf } from './index/scores.js';
import { findSimilar, rateQuartiles, searchIndex } from './index/searchIndex.js';
import { requireVisibleProfile } from './profiles.js';
import { viewerOf } from './viewers.js';

function positionOf(query) {
  if (!query.cursor) return undefined;
  const position = readCursor(query.cursor, query);
  if (position) return position;
  throw invalid({ cursor: 'That cursor is not from this search. Start again at the first page.' });
}

export async function searchExperts(userId, query) {
  const position = positionOf(query);
  const { interests, timezone, hiddenIds } = await viewerOf(userId);
  const index = await expertIndex();
  const now = clock.now().getTime();
  index.setDay(dayOf(now));

  const before = query.bookable && bookableBefore(query.bookable, timezone, now);
  const request = { bookableBefore: before, interests, hiddenIds, ...query };
  const { found, total, next, facets, partialMatch, dropFilter } = searchIndex(
    index,
    request,
    position,
  );
  const nextCursor = next && writeCursor(next, query);
  return pageJson(index, found, { total, nextCursor, facets, partialMatch, dropFilter });
}

export async function suggestSearches(typed) {
  const { suggestions } = await expertIndex();
  return { items: suggestions.complete(typed).map((text) => ({ text })) };
}

export async function listSimilar(userId, expertId) {
  const profile = await requireVisibleProfile(userId, expertId);
  const { hiddenIds } = await viewerOf(userId);
  const index = await expertIndex();
  return pageJson(index, findSimilar(index, profile, hiddenIds));
}

export async function describeIndustryRates(userId, industry) {
  return rateQuartiles(await expertIndex(), industry, [userId]);
}
