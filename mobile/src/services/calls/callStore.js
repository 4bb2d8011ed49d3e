import { create } from 'zustand';

export const NO_CALL = { call: null, session: null, leftCallId: null, finishedCallId: null };

/**
 * `call` is the account's live call on any device, and `session` is this device's part in it.
 * `leftCallId` was hung up here, though the server may not know yet, and `finishedCallId` is the
 * last call that this device took part in. `liveCall.js` changes them.
 */
export const useCallStore = create(() => NO_CALL);
