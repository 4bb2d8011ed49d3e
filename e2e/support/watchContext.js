const OFF_LOOPBACK = /^(http|ws)s?:\/\/(?!(127\.0\.0\.1|localhost|\[::1\])[:/])/;

/** Adds to `problems` each uncaught error, and each request that would leave this machine. */
export async function watchContext(context, problems) {
  context.on('weberror', (event) => problems.push(`Uncaught: ${event.error().stack}`));
  await context.route(OFF_LOOPBACK, (route) => {
    problems.push(`Request to ${route.request().url()}`);
    return route.abort();
  });
  // The page's own policy stops most of them, sockets included, before they are requests.
  context.on('console', (message) => {
    const [, address = ''] = message.text().match(/'(\w+:\/\/.*?)'.*Content Security Policy/) ?? [];
    if (OFF_LOOPBACK.test(address)) problems.push(`Request to ${address}`);
  });
}
