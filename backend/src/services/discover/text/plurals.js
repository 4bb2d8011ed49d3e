const RULES = [
  [/^(.+[^aeiou])y$/, '$1ies'],
  [/^(.+[^aeiou])ies$/, '$1y'],
  [/^(.+(?:[sxzo]|[cs]h))$/, '$1es'],
  [/^(.+(?:[sxzo]|[cs]h))es$/, '$1'],
  [/^(.+s)is$/, '$1es'],
  [/^(.+s)es$/, '$1is'],
  [/^(?!new$)(.+[a-rt-z])$/, '$1s'],
  [/^(?!news$)(.+[a-rt-z])s$/, '$1'],
];

/** A term with its possible singulars and plurals. Forms that no profile uses do no harm. */
export function formsOf(term) {
  const forms = [term];
  for (const [ending, form] of RULES) if (ending.test(term)) forms.push(term.replace(ending, form));
  return forms;
}
