import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTermFinder } from '../bannedTerms.js';

const find = createTermFinder(['ass', 'cash app', 'cash', 'обман', '诈骗', 'scheiße', 'a.b']);
const found = (text) => find(text).map(({ start, end }) => text.slice(start, end));

test('only whole words match', () => {
  assert.deepEqual(found('A classic way to assécher, with assets'), []);
  assert.deepEqual(found('ASS, ass. (Ass)'), ['ASS', 'ass', 'Ass']);
});

test('a phrase matches across spacing and line ends, and the longest wins', () => {
  assert.deepEqual(found('Use Cash\r\n  APP or cash'), ['Cash\r\n  APP', 'cash']);
});

test('any case and script matches', () => {
  assert.deepEqual(found('ОБМАН обманщик 这是诈骗行为 SCHEISSE'), ['ОБМАН', '诈骗', 'SCHEISSE']);
});

test('wide letters and invisible characters hide nothing', () => {
  assert.deepEqual(found('ｃａｓｈ c\u200bash'), ['ｃａｓｈ', 'c\u200bash']);
});

test('a term is text, not a pattern', () => {
  assert.deepEqual(found('axb a.b'), ['a.b']);
});

test('a banned word is found wherever it stands', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 30 });
  const property = fc.property(anyText, anyText, (before, after) => {
    const starts = find(`${before} Обман ${after}`).map(({ start }) => start);
    assert.ok(starts.includes(before.length + 1));
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
