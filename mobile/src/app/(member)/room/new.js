import { CreateRoomForm } from '@/components/rooms/CreateRoomForm';

export default function CreateRoomScreen() {
  return <CreateRoomForm />;
}
