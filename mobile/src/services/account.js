import { api } from './api';
import { saveFile } from './files';
import { queryClient } from './queryClient';
import { endSession, reloadMe } from './session';

export const TWO_FACTOR_PATH = '/me/two-factor';
export const DEVICES_PATH = '/me/devices';

const EXPORT_TIMEOUT_MS = 5 * 60_000;

const reload = (path) => queryClient.invalidateQueries({ queryKey: [path] });

/** `step` is enable, disable or recovery-codes. */
export async function changeTwoFactor(step, body) {
  const reply = await api.post(`${TWO_FACTOR_PATH}/${step}`, body);
  // Recovery codes come once, so a failed reload must not keep them off the screen.
  await Promise.allSettled([reloadMe(), reload(TWO_FACTOR_PATH)]);
  return reply;
}

export async function signOutDevice(id) {
  await api.delete(`${DEVICES_PATH}/${id}`);
  await reload(DEVICES_PATH);
}

export async function downloadMyData() {
  const data = await api.get('/me/export', { timeout: EXPORT_TIMEOUT_MS });
  const content = JSON.stringify(data, null, 2);
  await saveFile({ name: 'my-data.json', type: 'application/json', content });
}

export async function deleteAccount(body) {
  await api.post('/me/deletion', body);
  await endSession();
}
