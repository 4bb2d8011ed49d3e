// Each rule is a pattern, how many letters to drop from a word that fits it, and what to add.
const ADDS_ES = [/.(?:[sxzo]|[cs]h)$/, 0, 'es'];
const ENDING_IN_S = [
  [/.[^aeiou]ies$/, 3, 'y'],
  ADDS_ES,
  [/.(?:[sxzo]|[cs]h)es$/, 2, ''],
  [/.sis$/, 2, 'es'],
  [/.ses$/, 2, 'is'],
  [/.[a-rt-z]s$(?<!^news)/, 1, ''],
];
const ENDING_OTHERWISE = [[/.[^aeiou]y$/, 1, 'ies'], ADDS_ES, [/.[a-z]$(?<!^new)/, 0, 's']];

/** A term with its possible singulars and plurals. Forms that no profile uses do no harm. */
export function formsOf(term) {
  const forms = [term];
  for (const [pattern, dropped, added] of term.endsWith('s') ? ENDING_IN_S : ENDING_OTHERWISE) {
    if (pattern.test(term)) forms.push(term.slice(0, term.length - dropped) + added);
  }
  return forms;
}
