import { RATE_BAR_STARTS } from '#common/discover.js';
import { LANGUAGES } from '#common/languages.js';
import { cardOf } from '../cardOf.js';
import { statusOf } from '../statusOf.js';
import { SkillSuggestions } from '../text/SkillSuggestions.js';
import { Vocabulary } from '../text/Vocabulary.js';
import { industrySetOf, setBit } from './bits.js';
import { CardStore } from './CardStore.js';
import { Order } from './Order.js';
import { Rates } from './Rates.js';
import { fingerprintOf, newcomerLift, shownRating, sortKeysOf } from './scores.js';
import { SlotSpace } from './SlotSpace.js';
import { Tally } from './Tally.js';
import { TextStore } from './TextStore.js';
import { Threshold } from './Threshold.js';

/** Each cell's last block is part empty. This is about what a few hundred cells leave. */
const PART_FILLED_SLOTS = 14_000;
const ORDERS = ['merit', 'recommended', 'price_asc', 'price_desc', 'rating', 'soonest'];

export const unlistedState = (id) => ({
  id,
  status: 'offline',
  rateCents: null,
  nextBookableAt: null,
});

const wordingOf = ({ displayName, headline, skills, bio }) =>
  JSON.stringify([displayName, headline, skills, bio]);

/**
 * The listed experts, laid out for searching. It holds data and keeps it true through edits;
 * `searchIndex.js` asks the questions. It knows nothing of the database or the clock.
 */
export class ExpertIndex {
  #slots = new Map();
  #day = 0;

  /** `expectedSize` only saves regrowing. */
  constructor(expectedSize = 0) {
    const space = new SlotSpace(
      expectedSize * 1.02 + Math.min(expectedSize * 8, PART_FILLED_SLOTS),
    );
    this.space = space;
    this.vocabulary = new Vocabulary(space);
    this.suggestions = new SkillSuggestions();
    this.listed = space.bitset();
    // Of everyone listed, so that the first screen, which has no filter, counts nothing.
    this.tally = new Tally();
    this.toggledOn = space.bitset();
    this.available = space.bitset();
    this.busy = space.bitset();
    this.newcomers = space.bitset();
    this.speakers = new Map(LANGUAGES.map((language) => [language, space.bitset()]));
    this.rates = new Rates(space);
    this.fingerprints = space.column(Float64Array);
    this.ratings = new Threshold(space);
    // The next bookable time with a minus sign, so that sooner is more.
    this.earliness = new Threshold(space);
    this.orders = Object.fromEntries(ORDERS.map((name) => [name, new Order(space)]));
    this.cards = new CardStore(space);
    this.bios = new TextStore(space, 'utf8');
  }

  get size() {
    return this.#slots.size;
  }

  ids() {
    return this.#slots.keys();
  }

  slotOf(id) {
    return this.#slots.get(id);
  }

  statusAt(slot) {
    if (this.available.has(slot)) return 'available';
    return this.busy.has(slot) ? 'busy' : 'offline';
  }

  /** What a card on screen is kept up to date with. */
  liveStateOf(id) {
    const slot = this.#slots.get(id);
    if (slot === undefined) return unlistedState(id);
    const earliness = this.earliness.at(slot);
    const nextBookableAt = earliness === -Infinity ? null : new Date(-earliness).toISOString();
    return { id, status: this.statusAt(slot), rateCents: this.rates.at(slot), nextBookableAt };
  }

  /** Adds an ExpertProfile, or replaces the one with its id. */
  put(profile, presence) {
    const bar = RATE_BAR_STARTS.findLastIndex((start) => start <= profile.rateCents);
    const cell = this.space.cellFor(industrySetOf(profile.industries), bar);
    const cardTerms = this.vocabulary.cardTermsOf(profile);
    let slot = this.#slots.get(profile._id);
    const staysPut =
      slot !== undefined &&
      this.space.cellOf(slot) === cell &&
      wordingOf(this.#textAt(slot)) === wordingOf(profile);
    if (staysPut) this.#forgetLanguages(slot);
    else {
      this.remove(profile._id);
      slot = this.space.take(cell);
      this.#slots.set(profile._id, slot);
      this.listed.add(slot);
      this.tally.count(cell, false, 1);
      this.bios.write(slot, profile.bio);
      this.vocabulary.add(slot, profile, cardTerms);
      this.suggestions.count(profile.skills, 1);
    }
    this.cards.write(slot, cardOf(profile), cardTerms);
    this.#writeFigures(slot, profile);
    this.setPresence(profile._id, presence);
  }

  remove(id) {
    const slot = this.#slots.get(id);
    if (slot === undefined) return;
    const text = this.#textAt(slot);
    this.vocabulary.remove(slot, text);
    this.suggestions.count(text.skills, -1);
    for (const name of ORDERS) this.orders[name].set(slot, 0);
    this.#forgetLanguages(slot);
    this.tally.count(this.space.cellOf(slot), this.available.has(slot), -1);
    this.listed.remove(slot);
    this.available.remove(slot);
    this.newcomers.remove(slot);
    this.#slots.delete(id);
    this.space.release(slot);
  }

  /** Returns whether the status changed. */
  setPresence(id, { connected, seated }) {
    const slot = this.#slots.get(id);
    if (slot === undefined) return false;
    const status = statusOf({ available: this.toggledOn.has(slot), connected, seated });
    if (status === this.statusAt(slot)) return false;
    this.tally.available += Number(status === 'available') - Number(this.available.has(slot));
    setBit(this.available, slot, status === 'available');
    setBit(this.busy, slot, status === 'busy');
    return true;
  }

  /** Draws the newcomers' lifts for a day, counted from any fixed date. */
  setDay(day) {
    if (day === this.#day) return;
    this.#day = day;
    this.newcomers.forEach((slot) => this.#recommend(slot));
  }

  #forgetLanguages(slot) {
    for (const speakers of this.speakers.values()) speakers.remove(slot);
  }

  #textAt(slot) {
    return { ...this.cards.read(slot), bio: this.bios.read(slot) };
  }

  #writeFigures(slot, profile) {
    this.rates.set(slot, profile.rateCents);
    this.fingerprints.values[slot] = fingerprintOf(profile._id);
    this.ratings.set(slot, shownRating(profile) ?? 0);
    this.earliness.set(slot, -(profile.nextBookableAt ?? Infinity));
    setBit(this.toggledOn, slot, profile.available);
    setBit(this.newcomers, slot, profile.reviewCount === 0);
    for (const language of profile.languages) this.speakers.get(language)?.add(slot);
    const keys = sortKeysOf(profile);
    for (const name in keys) this.orders[name].set(slot, keys[name]);
    this.#recommend(slot);
  }

  #recommend(slot) {
    const fingerprint = this.fingerprints.values[slot];
    const lift = this.newcomers.has(slot) ? newcomerLift(fingerprint, this.#day) : 0;
    this.orders.recommended.set(slot, this.orders.merit.keys.values[slot] + lift);
  }
}
