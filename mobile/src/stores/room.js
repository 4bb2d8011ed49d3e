import { create } from 'zustand';
import { ApiError, api } from '@/services/api';
import { isOnline } from '@/services/network';
import { queryClient } from '@/services/queryClient';
import { getMe } from './session';

export const ROOM_LIST_KEY = ['rooms'];
export const roomKey = (id) => ['room', id];

/** `session` is this device's part in a room. The room itself is in the query cache. */
export const useRoomStore = create(() => ({ session: null }));

export function closeRoomSession() {
  const { session } = useRoomStore.getState();
  useRoomStore.setState({ session: null });
  session?.close();
}

/** Takes a copy of a room from a reply, or part of one from an event. Returns the latest known. */
export function takeRoom(copy) {
  const known = queryClient.getQueryData(roomKey(copy.id));
  const isLate = known?.revision > copy.revision;
  // Events leave out the viewer's own figures, so even a late reply may be the first to bring them.
  const { meter, attendance, earningCents } = { ...known, ...copy };
  const room = { ...known, ...(isLate ? { meter, attendance, earningCents } : copy) };
  queryClient.setQueryData(roomKey(room.id), room);

  const { session } = useRoomStore.getState();
  if (session?.roomId === room.id) session.follow(room);
  return room;
}

export const fetchRoom = async (id) => takeRoom(await api.get(`/rooms/${id}`));

async function change(method, path, body) {
  return takeRoom(await api[method](`/rooms${path}`, body));
}

export const createRoom = (body) => change('post', '', body);

export const muteAttendee = (room, attendeeId, muted) =>
  change('put', `/${room.id}/attendees/${attendeeId}/mute`, { muted });

/** Starts the room as its host, or joins it. Someone with no microphone can still listen. */
export async function enterRoom({ id, host, rateCents }) {
  if (!isOnline()) throw ApiError.from(null);
  // WebRTC loads with the first room, not with the app.
  const { openRoomMedia, createRoomSession } = await import('@/services/rooms/roomSession');
  const localMedia = await openRoomMedia();
  const isHost = host.id === getMe().id;
  const microphoneOn = Boolean(localMedia.getState().microphone);

  const entering = isHost
    ? change('post', `/${id}/start`, { microphoneOn })
    : change('post', `/${id}/join`, { microphoneOn, rateCents });
  const room = await entering.catch((error) => {
    localMedia.getState().close();
    queryClient.invalidateQueries({ queryKey: roomKey(id) });
    throw error;
  });

  closeRoomSession();
  const session = createRoomSession({
    room,
    userId: getMe().id,
    localMedia,
    negotiate: (offer) => api.post(`/rooms/${id}/media`, { offer }),
    setDevices: (devices) => change('patch', `/${id}/me`, devices),
    reload: () => fetchRoom(id),
    onHangUp: () => exitRoom(room),
    onOver: closeRoomSession,
  });
  useRoomStore.setState({ session });
  session.follow(room);
  // A refusal shows as the camera's own notice.
  if (isHost) session.setCamera(true).catch(() => {});
}

/** Leaves, or ends the room as its host. Sound, picture and billing stop at once, even offline. */
export function exitRoom({ id, host }) {
  if (useRoomStore.getState().session?.roomId === id) closeRoomSession();
  return change('post', `/${id}/${host.id === getMe().id ? 'end' : 'leave'}`);
}
