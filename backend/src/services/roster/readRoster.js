import { z } from 'zod';
import { earnerFields } from '#common/api/earner.js';
import { displayName, email, timezone } from '#common/api/fields.js';
import { MAX_RATE_CENTS, MIN_RATE_CENTS } from '#common/money.js';
import { Refusal } from '../../platform/errors.js';
import { parseInput } from '../../platform/parseInput.js';
import { listAllowedCountries } from '../earners/listing.js';
import { assertAllowedWording, loadTermFinder } from '../members/wording.js';

const MAX_LINE_LENGTH = 64 * 1024;
const RATE_MESSAGE = `Use whole cents from ${MIN_RATE_CENTS} to ${MAX_RATE_CENTS}: 250 is 2.50 a minute.`;

const list = (field) => z.array(z.unknown(), 'Give a list in square brackets.').pipe(field);
const optional = (field) => field.nullish().transform((value) => value ?? undefined);

const rosterEntry = z.object({
  email,
  displayName,
  headline: earnerFields.headline,
  bio: optional(earnerFields.bio),
  industries: list(earnerFields.industries),
  // Exports often quote their numbers.
  rateCents: z.preprocess(
    (value) => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int(RATE_MESSAGE).min(MIN_RATE_CENTS, RATE_MESSAGE).max(MAX_RATE_CENTS, RATE_MESSAGE),
  ),
  country: earnerFields.country,
  skills: optional(list(earnerFields.skills)),
  languages: optional(list(earnerFields.languages)),
  timezone: optional(timezone),
});

const badLine = (message) => new Refusal(400, 'bad_line', message);

function parseObject(text) {
  if (text.length > MAX_LINE_LENGTH) {
    throw badLine(
      `It is over ${MAX_LINE_LENGTH} characters. Put each expert on a line of its own.`,
    );
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw badLine('It is not UTF-8 text. Save the file as UTF-8.');
  }
  if (!text.startsWith('{')) {
    throw badLine('It is not a JSON object. Write one {…} a line, with no list around them.');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw badLine(`It is not valid JSON: ${error.message}.`);
  }
}

const describeRefusal = ({ message, details: { fields } }) =>
  fields
    ? Object.entries(fields)
        .map(([field, why]) => `${field}: ${why}`)
        .join(' ')
    : message;

/** Yields `{ line, entry }` for each good line of JSON Lines, and `{ line, problem }` for a bad one. */
export async function* readRoster(lines) {
  const [findTerms, countries] = await Promise.all([loadTermFinder(), listAllowedCountries()]);
  const firstLines = new Map();

  async function check(text, line) {
    const entry = parseInput(rosterEntry, parseObject(text));
    if (!countries.includes(entry.country)) {
      throw badLine(`country: ${entry.country} is not on the whitelist.`);
    }
    const { headline, bio, skills } = entry;
    await assertAllowedWording(
      { displayName: entry.displayName, headline, bio, skills },
      findTerms,
    );
    if (firstLines.has(entry.email)) {
      throw badLine(`email: Line ${firstLines.get(entry.email)} has the same address.`);
    }
    firstLines.set(entry.email, line);
    return entry;
  }

  let line = 0;
  for await (const raw of lines) {
    line += 1;
    // Trimming also takes off a byte order mark.
    const text = raw.trim();
    if (text === '') continue;
    try {
      yield { line, entry: await check(text, line) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      yield { line, problem: describeRefusal(error) };
    }
  }
}
