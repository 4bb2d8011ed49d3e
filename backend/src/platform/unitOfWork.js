import mongoose from 'mongoose';

const mapIn = (maps, model) => maps.get(model) ?? maps.set(model, new Map()).get(model);

/** The stored documents with these ids, as a Map. It goes round Mongoose's hooks. */
export async function fetchByIds(model, ids, session) {
  const options = { session, batchSize: ids.length + 1 };
  const found = await model.collection.find({ _id: { $in: ids } }, options).toArray();
  return new Map(found.map((document) => [document._id, document]));
}

/**
 * What one attempt at a transaction has read by id, and the writes that it has yet to send. A round
 * trip costs far more than a document, so each is read once and all the writes go together.
 */
export class UnitOfWork {
  #session;
  // By model, then by id. Null stands for a document that is not there.
  #known = new Map();
  #unsent = new Map();

  constructor(session) {
    this.#session = session;
  }

  /** Callers get copies, so that a change counts only once it is written. */
  async read(model, ids) {
    const known = mapIn(this.#known, model);
    const missing = ids.filter((id) => !known.has(id));
    if (missing.length > 0) {
      const found = await fetchByIds(model, missing, this.#session);
      for (const id of missing) known.set(id, found.get(id) ?? null);
    }
    return ids.map((id) => structuredClone(known.get(id)));
  }

  insert(model, document) {
    this.#queue(model, document._id, document, { name: 'insertOne', document });
  }

  replace(model, document) {
    const replacement = structuredClone(document);
    const write = { name: 'replaceOne', filter: { _id: document._id }, replacement, upsert: true };
    this.#queue(model, document._id, replacement, write);
  }

  remove(model, _id) {
    this.#queue(model, _id, null, { name: 'deleteOne', filter: { _id } });
  }

  #queue(model, id, document, write) {
    mapIn(this.#known, model).set(id, document);
    const namespace = `${mongoose.connection.name}.${model.collection.name}`;
    mapIn(this.#unsent, model).set(id, { namespace, ...write });
  }

  forget(model) {
    this.#known.delete(model);
  }

  async send() {
    const writes = [...this.#unsent.values()].flatMap((byId) => [...byId.values()]);
    if (writes.length === 0) return;
    this.#unsent.clear();
    try {
      await mongoose.connection.getClient().bulkWrite(writes, { session: this.#session });
    } catch (error) {
      // The driver wraps the server's error, and so hides the label that asks for another attempt.
      throw error instanceof mongoose.mongo.MongoClientBulkWriteError && error.cause
        ? error.cause
        : error;
    }
  }
}
