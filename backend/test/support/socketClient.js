import assert from 'node:assert/strict';
import { io } from 'socket.io-client';
import { createEventClient } from '#common/events/eventClient.js';
import { eventually } from './eventually.js';

/** Connects as the app does, and records what arrives. Resolves once the server is ready. */
export async function connectSocket(url, getAccessToken) {
  const socket = io(url, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 100,
  });
  const events = [];
  const taken = new Set();
  const readies = [];
  const client = createEventClient({
    socket,
    getAccessToken,
    onEvent: (event) => events.push(event),
    onReady: (ready) => readies.push(ready),
  });

  await new Promise((resolve, reject) => {
    socket.once('ready', resolve).once('connect_error', reject).connect();
  }).catch((error) => {
    client.close();
    throw error;
  });

  /** The first event of this type, past or future, that no earlier call returned. */
  const next = (type, matches = () => true) =>
    eventually(() => {
      const event = events.find((each) => each.type === type && !taken.has(each) && matches(each));
      assert.ok(event, `No ${type} event arrived.`);
      taken.add(event);
      return event;
    });

  return { ...client, socket, events, readies, next };
}
