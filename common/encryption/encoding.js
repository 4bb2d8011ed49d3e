import { base64urlnopad, utf8 } from '@scure/base';

export const toText = base64urlnopad.encode;
export const toBytes = base64urlnopad.decode;

export const jsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value));
export const parseJsonBytes = (bytes) => JSON.parse(utf8.encode(bytes));

/**
 * The bytes to sign, hash or bind a key to. JSON keeps the parts apart, and the label keeps bytes
 * made for one use from passing as those of another.
 */
export const labelled = (label, ...parts) =>
  jsonBytes([`pay-per-minute-expert/1/${label}`, ...parts]);
