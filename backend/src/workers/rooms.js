export { startRoomFeed as start } from '../services/rooms/roomFeed.js';
