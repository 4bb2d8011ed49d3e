/** A reply that is already JSON, as bytes, for a route too busy to build objects first. */
export class PreparedJson {
  constructor(bytes) {
    this.bytes = bytes;
  }

  toJSON() {
    return JSON.parse(this.bytes);
  }
}
