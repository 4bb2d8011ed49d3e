import { Plan } from '../../src/models/Plan.js';
import { clock, DAY } from '../../src/platform/clock.js';
import { joinRoom, openRoom } from './rooms.js';

/** Rooms with fresh accounts unless an `account` is given. `clear()` ends them all. */
export function createRoomScene(server) {
  const hosts = [];
  const guests = [];
  const keep = (list, member) => list[list.push(member) - 1];

  return {
    open: async ({ account, ...options } = {}) =>
      keep(hosts, await openRoom(account ?? (await server.earner()), options)),

    async join(host, { account, ...options } = {}) {
      const member = account ?? (await server.member({ balanceCents: 1000 }));
      return keep(guests, await joinRoom(member, host.room, options));
    },

    setPlan({ id }, tier) {
      const plan = { tier, nextTier: tier, purchaseId: id, renewsAt: clock.after(30 * DAY) };
      return Plan.updateOne({ _id: id }, plan, { upsert: true });
    },

    async clear() {
      await Promise.all(hosts.splice(0).map((host) => host.leave()));
      await Promise.all(guests.splice(0).map((guest) => guest.close()));
    },
  };
}
