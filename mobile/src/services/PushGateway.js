import { CALL_EVENTS } from '#common/events/calls.js';
import { SCHEDULING_EVENTS } from '#common/events/scheduling.js';
import { askPermission, readPermission, showNotification } from './push/notifications';
import { getMe } from './session';
import { onSocketEvent } from './socket';

/**
 * How calls and reminders reach a device. This version has no push vendor: it is fed by the socket,
 * so the app has to be open. Each `on…` returns a function that stops it.
 */
export const PushGateway = {
  /** Asks to show notifications. Resolves with granted, denied or undetermined. */
  register: askPermission,
  permission: readPermission,
  notify: showNotification,

  onIncomingCall: (handler) =>
    onSocketEvent(CALL_EVENTS.ringing, ({ payload: call }) => {
      if (call.expert.id === getMe().id) handler(call);
    }),

  /** `handler` gets `{ bookingId, title, body }`. */
  onReminder: (handler) =>
    onSocketEvent(SCHEDULING_EVENTS.reminder, ({ payload }) => handler(payload)),
};
