/** One page, newest first. Ids rise with time, so the last id is the cursor. Needs an index ending in `_id`. */
export async function findPage(model, filter, { cursor, limit }) {
  const found = await model
    .find(cursor ? { ...filter, _id: { $lt: cursor } } : filter)
    .sort({ _id: -1 })
    .limit(limit + 1)
    .lean();
  const items = found.slice(0, limit);
  return { items, nextCursor: found.length > limit ? items.at(-1)._id : null };
}
