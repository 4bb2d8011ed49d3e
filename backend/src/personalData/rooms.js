import { Room, RoomAttendance } from '../models/Room.js';
import { RoomCarrier, RoomOffer } from '../models/RoomCarrier.js';

export { endRoomsOf as onClosure } from '../services/rooms/endings.js';

export const impersonal = [RoomCarrier, RoomOffer];

export default [
  { model: Room, owned: (hostId) => ({ hostId }), hide: ['places', 'carrierId'], erase: 'delete' },
  { model: RoomAttendance, owned: (userId) => ({ userId }), erase: 'delete' },
];
