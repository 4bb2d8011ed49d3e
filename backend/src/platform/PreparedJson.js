const NOT_ASCII = /[^\0-~]/;

/**
 * A value's JSON as a byte string, which has one character for each byte of UTF-8. These are cut
 * and joined more cheaply than buffers, and go to a socket with no encoding step.
 */
export function jsonBytes(value) {
  const json = JSON.stringify(value);
  return NOT_ASCII.test(json) ? Buffer.from(json).toString('latin1') : json;
}

/** A reply that is already JSON, as a byte string, for a route too busy to build objects first. */
export class PreparedJson {
  constructor(bytes) {
    this.bytes = bytes;
  }

  toJSON() {
    return JSON.parse(Buffer.from(this.bytes, 'latin1'));
  }
}
