import { STATUSES } from '#common/discover.js';
import { jsonBytes, PreparedJson } from '../../../platform/PreparedJson.js';
import { createHighlighter } from '../text/highlight.js';

const AFTER_SKILLS = Object.fromEntries(
  STATUSES.map((status) => [status, ['],"status":"', status, '","match":'].join('')]),
);

/** A reply whose `items` are the cards in `slots`, with `words` marked, then a search's other fields. */
export function pageJson(index, { slots, words }, { facets, ...rest } = {}) {
  const highlight = words && createHighlighter(index, words);
  let items = '';
  for (const slot of slots) {
    const { start, match } = highlight?.(slot) ?? { start: index.cards.start(slot), match: 'null' };
    items += `${items && ','}${start}${AFTER_SKILLS[index.statusAt(slot)]}${match}}`;
  }
  const fields = facets ? `,"facets":${facets.toBytes()},${jsonBytes(rest).slice(1, -1)}` : '';
  return new PreparedJson(`{"items":[${items}]${fields}}`);
}
