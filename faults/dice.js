import { Faker } from '@faker-js/faker';

/** Seeded choices. Each session has its own, so a seed gives the same mix whatever the timing. */
export function createDice(...seed) {
  const { number, helpers } = new Faker({
    locale: {},
    seed: seed.reduce((a, b) => a * 100_003 + b),
  });
  return {
    between: (min, max) => number.int({ min, max }),
    chance: (share) => number.float() < share,
    one: (values) => helpers.arrayElement(values),
    weighted: (weights) =>
      helpers.weightedArrayElement(
        Object.entries(weights).map(([value, weight]) => ({ value, weight })),
      ),
  };
}
