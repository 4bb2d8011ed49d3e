import pino from 'pino';

// Database and mail errors carry the documents and addresses involved, so only these parts are kept.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const log = pino({ base: { pid: process.pid }, serializers: { err: describeError } });
