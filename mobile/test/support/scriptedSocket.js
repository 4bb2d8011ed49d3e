import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

let connection = null;

/** A stand-in for the server's end of the socket. The app's own event client runs on top of it. */
export const socket = {
  sent: [],
  replies: {},
  tokens: [],
  refuses: () => false,
  /** Delivers an event to the app. */
  emit: (type, { sessionId, payload } = {}) =>
    act(async () => connection.emit('event', { type, sessionId, payload })),
  /** Answers what the app sends: `reply({ sessionId, payload })` gives the result. */
  on: (type, reply) => void (socket.replies[type] = reply),
  sentOf: (type) => socket.sent.filter((event) => event.type === type),
  drop: () => act(async () => connection.lose()),
  reconnect: () => act(async () => connection.connect()),
};

export function resetSocket() {
  Object.assign(socket, { sent: [], replies: {}, tokens: [], refuses: () => false });
  socket.on('session.heartbeat', () => ({ live: true, serverTime: new Date().toISOString() }));
}

class Connection extends EventEmitter {
  connected = false;
  active = false;

  connect() {
    this.active = true;
    this.auth(({ token }) => {
      if (!this.active) return;
      socket.tokens.push(token);
      if (socket.refuses(token)) {
        this.active = false;
        return this.emit('connect_error', new Error('Refused'));
      }
      this.connected = true;
      this.emit('ready', { resumeFrom: 0, missed: [], serverTime: new Date().toISOString() });
    });
    return this;
  }

  lose() {
    this.connected = false;
    this.emit('disconnect');
  }

  disconnect() {
    this.active = false;
    if (this.connected) this.lose();
    return this;
  }

  timeout() {
    return this;
  }

  async emitWithAck(_, event) {
    socket.sent.push(event);
    return { result: await socket.replies[event.type]?.(event) };
  }
}

/** Takes the place of socket.io-client's `io`. */
export const io = () => (connection = new Connection());
