/** Notes where a matching term is. A pair overlaps its words, and they are marked as one. */
export function addSpan(spans, start, end) {
  if (spans.length > 0 && start < spans[spans.length - 1]) spans[spans.length - 1] = end;
  else spans.push(start, end);
}

/** The different spellings that `spans` cover in a text. */
export function spelledIn(text, spans) {
  const spellings = [];
  for (let at = 0; at < spans.length; at += 2) {
    const spelling = text.slice(spans[at], spans[at + 1]);
    if (!spellings.includes(spelling)) spellings.push(spelling);
  }
  return spellings;
}
