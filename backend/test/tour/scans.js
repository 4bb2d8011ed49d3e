import mongoose from 'mongoose';

// Small lists that are read whole on purpose.
const READ_WHOLE = /\.(allowedcountries|bannedterms)$/;

const followsChanges = ({ command, originatingCommand = command }) =>
  Boolean(originatingCommand.pipeline?.[0].$changeStream);

const takesAnyOne = ({ command }) =>
  command.limit === 1 && Object.keys(command.filter).length === 0;

/** The queries that MongoDB answered without an index while `work` ran. */
export async function scansDuring(work) {
  const { db } = mongoose.connection;
  await db.command({ profile: 1, filter: { planSummary: /COLLSCAN/ } });
  await work().finally(() => db.command({ profile: 0 }));
  const scans = await db
    .collection('system.profile')
    .find({ ns: { $not: READ_WHOLE } })
    .toArray();
  return scans
    .filter((scan) => !followsChanges(scan) && !takesAnyOne(scan))
    .map(
      ({ ns, command }) =>
        `${ns} ${JSON.stringify(command.filter ?? command.q ?? command.pipeline)}`,
    );
}
