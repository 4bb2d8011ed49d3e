/** A browser stores no token: the refresh token is an HttpOnly cookie, shared by its tabs. */
export const tokenStorage = {
  usesCookie: true,
  read: async () => ({}),
  write: async () => {},
  clear: async () => {},
  // A refresh token works once, so tabs take turns. Only secure pages have locks.
  exclusively: (work) => (navigator.locks ? navigator.locks.request('refresh', work) : work()),
};
