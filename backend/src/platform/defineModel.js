import mongoose from 'mongoose';
import { v7 as uuidV7 } from 'uuid';
import { clock } from './clock.js';
import { yieldToQuery } from './transaction.js';

// A pattern matches only Mongoose's query and document hooks, so the others are named.
const QUERIES = [
  /^(count|delete|distinct|find|replace|save|update)/,
  'aggregate',
  'bulkWrite',
  'insertMany',
];

/** A UUID that rises with time, so that lists can page by id. */
export const newId = () => uuidV7();

export const required = (type) => ({ type, required: true });
export const oneOf = (values, initial) => ({ ...required(String), enum: values, default: initial });
export const counter = { type: Number, default: 0 };
export const createdAt = { type: Date, default: () => clock.now() };

/** A model with a UUID `_id`. Each of `indexes` is `[keys, options?]`; they are built at start. */
export function defineModel(name, fields, { indexes = [], ...options } = {}) {
  const schema = new mongoose.Schema(
    { _id: { type: String, default: newId }, ...fields },
    { versionKey: false, minimize: false, autoCreate: false, autoIndex: false, ...options },
  );
  for (const [keys, indexOptions] of indexes) schema.index(keys, indexOptions);
  schema.pre(QUERIES, () => yieldToQuery(mongoose.model(name)));
  return mongoose.model(name, schema);
}
