// Due at once: the first run finds nothing to pay and sets the next Monday.
export async function up({ context: db }) {
  const never = new Date(0);
  await db
    .collection('payoutschedules')
    .updateOne(
      { _id: 'weekly' },
      { $setOnInsert: { dueAt: never, coveredUntil: never } },
      { upsert: true },
    );
}
