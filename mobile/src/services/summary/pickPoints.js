import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

const MAX_KEY_POINTS = 5;
const MAX_LIST_ITEMS = 8;
const MAX_SENTENCE_CHARACTERS = 240;
const MIN_TOPIC_WORDS = 3;
const TOPIC_TAGS = ['NOUN', 'PROPN', 'VERB', 'ADJ'];

// Ranking alone misses promises and requests, which are short and use few topic words.
const FOLLOW_UP =
  /\b(?:(?:i|we)(?:'ll| will|(?:'m|'re| am| are) going to| need to| have to)|let's|let me|please|(?:can|could|will|would) you|you (?:should|need to|must)|make sure|remember to|don't forget|next step|follow[ -]up)\b(?! not\b| never\b)/i;

// The model misses amounts such as £20k and €1.500,50.
const SIGNED_AMOUNT = /[$€£¥₹]\s?\d+(?:[.,]\d+)*[km]?\b/gi;

// Tokenizing takes quadratic time in a word's length, and nothing this long is a word.
const OVERLONG_WORD = /\S{80,}/g;

const nlp = winkNLP(model, ['sbd', 'ner', 'pos']);
const { its } = nlp;

function entitiesOf(sentence) {
  const found = sentence.entities().out(its.detail);
  const missed = (sentence.out().match(SIGNED_AMOUNT) ?? []).filter(
    (amount) => !found.some(({ value }) => value.includes(amount)),
  );
  return [...found, ...missed.map((value) => ({ type: 'MONEY', value }))];
}

function readSentences({ speaker, text }) {
  const sentences = [];
  const doc = nlp.readDoc(text.replace(/[‘’]/g, "'").replace(OVERLONG_WORD, '…'));
  doc.sentences().each((sentence) => {
    const topicWords = sentence
      .tokens()
      .filter((token) => TOPIC_TAGS.includes(token.out(its.pos)) && !token.out(its.stopWordFlag));
    sentences.push({
      speaker,
      text: sentence.out().replace(/\s+/g, ' ').trim(),
      topics: uniq(topicWords.out(its.stem)),
      entities: entitiesOf(sentence),
    });
  });
  return sentences;
}

/** The sentences that use the conversation's recurring words, in the order that they were said. */
function mostTopical(sentences, frequency) {
  const weight = ({ text, topics, entities }) =>
    ((sumBy(topics, (topic) => frequency[topic]) + entities.length) / Math.sqrt(topics.length)) *
    (text.endsWith('?') ? 0.5 : 1);
  const candidates = sentences.filter(({ topics }) => topics.length >= MIN_TOPIC_WORDS);
  const best = orderBy(candidates, weight, 'desc').slice(0, MAX_KEY_POINTS);
  return candidates.filter((sentence) => best.includes(sentence));
}

const quote = ({ speaker, text }) => ({
  speaker,
  text: truncate(text, { length: MAX_SENTENCE_CHARACTERS, separator: ' ', omission: '…' }),
});

/** Picks from English text, and writes nothing of its own. Where a list is cut, the latest stay. */
export function pickPoints(lines) {
  const sentences = uniqBy(
    lines.flatMap(({ speaker, text }) =>
      text
        .split(/[\r\n]+/)
        .filter((line) => line.trim())
        .flatMap((line) => readSentences({ speaker, text: line })),
    ),
    'text',
  );
  const followUps = sentences
    .filter(({ text, topics }) => topics.length > 0 && FOLLOW_UP.test(text))
    .slice(-MAX_LIST_ITEMS);
  const frequency = countBy(sentences.flatMap(({ topics }) => topics));
  const entities = sentences.flatMap((sentence) => sentence.entities);
  const valuesOf = (...types) =>
    uniq(entities.filter(({ type }) => types.includes(type)).map(({ value }) => value)).slice(
      -MAX_LIST_ITEMS,
    );
  const others = sentences.filter((sentence) => !followUps.includes(sentence));

  return {
    keyPoints: mostTopical(others, frequency).map(quote),
    followUps: followUps.map(quote),
    amounts: valuesOf('MONEY', 'PERCENT'),
    dates: valuesOf('DATE', 'TIME'),
  };
}
