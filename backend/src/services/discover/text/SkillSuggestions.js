import { foldText } from './words.js';

const SUGGESTION_COUNT = 8;

/** The skills that listed experts name, for completing a search. */
export class SkillSuggestions {
  #skills = new Map();
  #byInitial = new Map();

  /** Adds one use of each skill, or takes one away with a `change` of -1. */
  count(skills, change) {
    for (const text of skills) {
      const name = text.toLowerCase();
      const skill = this.#skills.get(name) ?? this.#create(name, text);
      if (skill.uses === 0) skill.text = text;
      skill.uses += change;
    }
  }

  /** The most used skills in which a word starts with the typed text. */
  complete(typed) {
    const start = ` ${foldText(typed)}`;
    if (typed && start === ' ') return [];
    const best = [];
    for (const skill of (typed ? this.#byInitial.get(start[1]) : this.#skills.values()) ?? []) {
      const usesToBeat = best[SUGGESTION_COUNT - 1]?.uses ?? 0;
      if (skill.uses <= usesToBeat || !skill.folded.includes(start)) continue;
      best.splice(best.findLastIndex(({ uses }) => uses >= skill.uses) + 1, 0, skill);
    }
    return best.slice(0, SUGGESTION_COUNT).map(({ text }) => text);
  }

  #create(name, text) {
    const skill = { text, folded: ` ${foldText(text)}`, uses: 0 };
    this.#skills.set(name, skill);
    for (const initial of new Set(skill.folded.match(/(?<= )./g))) {
      if (!this.#byInitial.has(initial)) this.#byInitial.set(initial, []);
      this.#byInitial.get(initial).push(skill);
    }
    return skill;
  }
}
