import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import https from 'node:https';
import ipaddr from 'ipaddr.js';
import { MAX_CALENDAR_BYTES, TOO_LARGE_MESSAGE } from '#common/scheduling.js';
import { CalendarProblem } from './CalendarProblem.js';

const MAX_REDIRECTS = 4;
const REDIRECTS = [301, 302, 303, 307, 308];
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(text) {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** All that a fetch takes from outside. Tests put their own resolver and server here. */
export const feedNetwork = {
  resolve: (hostname) => lookup(hostname, { all: true }),
  isAllowed: isPublicAddress,
  agent: new https.Agent(),
  timeoutMs: 15_000,
};

const notPublic = () =>
  new CalendarProblem('address_not_public', 'Use a public https or webcal address.');
const unreachable = (message) => new CalendarProblem('calendar_unreachable', message);

async function get(url, signal) {
  if (url.protocol !== 'https:') throw notPublic();
  const addresses = await Promise.race([
    feedNetwork.resolve(url.hostname.replace(/^\[|\]$/g, '')),
    once(signal, 'abort'),
  ]);
  signal.throwIfAborted();
  if (!addresses.every(({ address }) => feedNetwork.isAllowed(address))) throw notPublic();

  return new Promise((resolve, reject) => {
    const options = {
      signal,
      agent: feedNetwork.agent,
      headers: { accept: 'text/calendar, */*', 'user-agent': 'pay-per-minute-expert' },
      // The socket gets the addresses that were checked, so a second answer cannot swap them.
      autoSelectFamily: true,
      lookup: (hostname, _, done) => process.nextTick(done, null, addresses),
    };
    https.get(url, options, resolve).on('error', reject);
  });
}

async function readBody(response) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of response) {
    bytes += chunk.length;
    if (bytes > MAX_CALENDAR_BYTES) {
      throw new CalendarProblem('calendar_too_large', TOO_LARGE_MESSAGE);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

async function follow(address, signal) {
  let url = new URL(address);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
    const response = await get(url, signal);
    const { statusCode, headers } = response;
    if (statusCode === 200) return readBody(response);
    response.destroy();
    if (!REDIRECTS.includes(statusCode) || !headers.location) {
      throw unreachable(`The calendar’s server answered ${statusCode}. Copy the address again.`);
    }
    url = new URL(headers.location.replace(/^webcals?:/i, 'https:'), url);
  }
  throw unreachable('This address redirects too many times.');
}

/** The text at a public https address, within limits of size, time and redirects. */
export async function fetchFeed(address) {
  const signal = AbortSignal.timeout(feedNetwork.timeoutMs);
  try {
    return await follow(address, signal);
  } catch (error) {
    if (error instanceof CalendarProblem) throw error;
    if (signal.aborted) throw unreachable('The calendar’s server took too long to answer.');
    throw unreachable('The calendar’s server cannot be reached. Check the address.');
  }
}
