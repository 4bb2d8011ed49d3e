/** The `limit` highest slots of those offered, in order. The higher fingerprint wins a tie. */
export class Leaders {
  /** The score to reach for a place. */
  cutoff = 0;
  #slots = [];
  #scores = [];
  #fingerprints;
  #range;

  /** `shown` fingerprints are passed over, and so is everything down to `after`. */
  constructor(fingerprints, range) {
    this.#fingerprints = fingerprints;
    this.#range = range;
  }

  offer(slot, score) {
    const { limit, shown, after } = this.#range;
    const fingerprints = this.#fingerprints;
    if (after && score >= after.score) {
      if (score > after.score || fingerprints[slot] >= after.fingerprint) return;
    }
    if (shown?.has(fingerprints[slot])) return;

    const slots = this.#slots;
    const scores = this.#scores;
    let at = slots.length;
    for (; at > 0 && score >= scores[at - 1]; at -= 1) {
      if (score === scores[at - 1] && fingerprints[slot] <= fingerprints[slots[at - 1]]) break;
      if (at === limit) continue;
      slots[at] = slots[at - 1];
      scores[at] = scores[at - 1];
    }
    if (at === limit) return;
    slots[at] = slot;
    scores[at] = score;
    if (slots.length === limit) this.cutoff = scores[limit - 1];
  }

  toList() {
    const scores = this.#scores;
    return this.#slots.map((slot, at) => ({
      slot,
      score: scores[at],
      fingerprint: this.#fingerprints[slot],
    }));
  }
}
