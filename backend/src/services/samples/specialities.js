import { readFileSync } from 'node:fs';

function parseBlock(block) {
  const lines = [...block.matchAll(/^(\w+): (.+)$/gm)];
  const { rate, ...lists } = Object.fromEntries(
    lines.map(([, name, choices]) => [name, choices.split(' | ')]),
  );
  return { ...lists, typicalCents: Number(rate) };
}

/** Each has `industries`, `roles`, `angles`, `skills`, `says` and `typicalCents`. */
export const SPECIALITIES = readFileSync(new URL('specialities.txt', import.meta.url), 'utf8')
  .split(/\r?\n\r?\n/)
  .filter((block) => !block.startsWith('#'))
  .map(parseBlock);
