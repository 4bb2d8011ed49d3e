import { onSignOut } from '../session';

/** Runs `load(key)` once for each key, and again after a failure, a `forget` or a sign-out. */
export function rememberedUntilSignOut(load) {
  const results = new Map();
  onSignOut(() => results.clear());

  function remembered(key) {
    if (!results.has(key)) {
      const result = load(key);
      results.set(key, result);
      result.catch(() => results.delete(key));
    }
    return results.get(key);
  }
  return Object.assign(remembered, { forget: (key) => results.delete(key) });
}
