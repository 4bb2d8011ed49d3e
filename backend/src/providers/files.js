import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import mongoose from 'mongoose';
import { StoredFile } from '../models/StoredFile.js';
import { newId } from '../platform/defineModel.js';

// GridFS, so that every API process reaches every file. None of this joins a transaction.
const bucket = () => new mongoose.mongo.GridFSBucket(mongoose.connection.db);

/** Stores bytes with `metadata`, which holds at least `ownerId`, and returns the file's id. */
export async function saveFile(bytes, metadata) {
  const id = newId();
  await pipeline(Readable.from([bytes]), bucket().openUploadStream(id, { id, metadata }));
  return id;
}

/** `{ _id, length, metadata }`, or null. The caller checks who may read it. */
export const findFile = (id) => StoredFile.findById(id).lean();

export const readFile = (id) => bucket().openDownloadStream(id);

export async function deleteFiles(filter) {
  for await (const { _id } of StoredFile.find(filter).select('_id').lean().cursor()) {
    await bucket().delete(_id);
  }
}
