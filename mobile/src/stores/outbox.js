import { create } from 'zustand';

/**
 * Unsent messages, oldest first, as `services/chat/outbox.js` keeps them. `holds` says by message
 * id why the server would not take one: `{ code, message, rateCents? }`.
 */
export const useOutboxStore = create(() => ({ queued: [], holds: {} }));
