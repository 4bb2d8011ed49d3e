import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  // Legacy mode saves a blank page for each scan, and the app has no frames to need one.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

/** Fails on any axe violation of WCAG 2.2 AA. It looks again, as a fade lowers contrast briefly. */
export async function expectAccessible(page) {
  let violations = await findViolations(page);
  for (let tries = 0; violations.length > 0 && tries < 2; tries++) {
    await page.waitForTimeout(400);
    violations = await findViolations(page);
  }
  expect(violations, 'accessibility violations').toEqual([]);
}
