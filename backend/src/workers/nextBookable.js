import { SECOND } from '../platform/clock.js';
import { repeat } from '../platform/repeat.js';
import { rollNextBookable } from '../services/scheduling/nextBookable.js';

// Not a deadline, since those are handled one document at a time.
export const start = () => repeat('Move next bookable times on', SECOND, rollNextBookable);
