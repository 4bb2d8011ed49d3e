import supertest from 'supertest';

/** `get`, `post` and the rest as supertest requests under `/api/v1`, signed with `getToken()`. */
export function createApiClient(url, getToken) {
  const method = (name) => (path, body) => {
    const request = supertest(url)[name](`/api/v1${path}`);
    if (getToken) request.auth(getToken(), { type: 'bearer' });
    if (body === undefined) return request;
    return name === 'get' ? request.query(body) : request.send(body);
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, method(name)]),
  );
}
