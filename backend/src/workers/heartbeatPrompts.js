import { SECOND } from '../platform/clock.js';
import { promptQuietSockets } from '../realtime/heartbeatPrompts.js';

export function start() {
  // Not `repeat`: one socket that never answers must not delay the others' prompts.
  const timer = setInterval(promptQuietSockets, 2 * SECOND);
  return () => clearInterval(timer);
}
