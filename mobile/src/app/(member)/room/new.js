export { CreateRoomForm as default } from '@/components/rooms/CreateRoomForm';
