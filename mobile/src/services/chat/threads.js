import { api } from '../api';
import { publishDeviceKey } from '../encryption';
import { noteKeys } from '../encryption/knownKeys';
import { currentMember } from '../encryption/member';
import { KEPT_ON_DEVICE, queryClient } from '../queryClient';

export const THREAD_LIST_KEY = ['chats'];
export const UNREAD_KEY = ['chatsUnread'];

export async function fetchThread(partnerId) {
  await publishDeviceKey();
  const thread = await api.get(`/chats/${partnerId}`);
  // Before a change is announced, so that the safety number behind the notice is the new one.
  updateThread(partnerId, { keys: thread.keys });
  await noteKeys(currentMember().id, thread.keys.own);
  await noteKeys(partnerId, thread.keys.partner);
  return thread;
}

export const threadQuery = (partnerId) => ({
  queryKey: ['chatThread', partnerId],
  queryFn: () => fetchThread(partnerId),
  ...KEPT_ON_DEVICE,
});

export const updateThread = (partnerId, changes) =>
  queryClient.setQueryData(
    threadQuery(partnerId).queryKey,
    (thread) => thread && { ...thread, ...changes },
  );

/** Loads again, even when a load is under way: that one may have read before the change. */
export async function reload(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export const reloadThread = (partnerId) => reload(threadQuery(partnerId).queryKey);

export const markRead = (partnerId, sequence) => api.put(`/chats/${partnerId}/read`, { sequence });

export async function setWaiver(partnerId, isOn) {
  const { waiver } = await api.put(`/chats/${partnerId}/waiver`, { isOn });
  updateThread(partnerId, { waiver });
}
