import { createHighlighter } from '../text/highlight.js';
import { SKILLS_ON_A_CARD } from './CardStore.js';

const [OPENING, COMMA] = ['{"items":[', ','].map((text) => Buffer.from(text));

function markedCards(index, slots, words) {
  const highlight = createHighlighter(words);
  return slots.map((slot) => {
    const card = index.cards.read(slot);
    const { skills, match } = highlight(card, () => index.bios.read(slot));
    card.skills = skills.slice(0, SKILLS_ON_A_CARD);
    card.status = index.statusAt(slot);
    card.match = match;
    return card;
  });
}

/** The bytes of `{ items, ...rest }`, where the items are the cards in `slots`, with `words` marked. */
export function pageJson(index, { slots, words }, rest = {}) {
  if (words)
    return Buffer.from(JSON.stringify({ items: markedCards(index, slots, words), ...rest }));
  const parts = [OPENING];
  for (const slot of slots) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(...index.cards.itemBytes(slot, index.statusAt(slot)));
  }
  const fields = JSON.stringify(rest).slice(1);
  parts.push(Buffer.from(fields === '}' ? ']}' : `],${fields}`));
  return Buffer.concat(parts);
}
