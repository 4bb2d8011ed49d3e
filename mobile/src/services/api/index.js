import { http } from './http';
import { getAccessToken, renewAccessToken } from './tokens';

export { API_URL, serverUrl } from './address';
export { ApiError, OFFLINE_MESSAGE } from './ApiError';

async function request(config) {
  const sendWith = (token) =>
    http.request({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
  const token = await getAccessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return sendWith(await renewAccessToken(token));
  }
}

/** Signed-in requests, with axios's arguments. Each resolves with the body or throws an ApiError. */
export const api = {
  get: (url, config) => request({ ...config, method: 'get', url }),
  delete: (url, config) => request({ ...config, method: 'delete', url }),
  post: (url, data = {}, config) => request({ ...config, method: 'post', url, data }),
  put: (url, data = {}, config) => request({ ...config, method: 'put', url, data }),
  patch: (url, data = {}, config) => request({ ...config, method: 'patch', url, data }),
};
