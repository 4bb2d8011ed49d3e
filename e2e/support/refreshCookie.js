/** Signs a browser context in as a new device of a test account. */
export async function addRefreshCookie(context, { url, account }) {
  const { refreshToken } = await account.otherDevice();
  const place = { domain: new URL(url).hostname, path: '/api/v1/auth' };
  await context.addCookies([
    { name: 'refresh_token', value: refreshToken, httpOnly: true, sameSite: 'Strict', ...place },
  ]);
}
