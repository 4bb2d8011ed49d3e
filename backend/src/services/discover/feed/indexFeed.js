import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import mongoose from 'mongoose';
import { Block } from '../../../models/Block.js';
import { Connection } from '../../../models/Connection.js';
import { ExpertProfile } from '../../../models/ExpertProfile.js';
import { Seat } from '../../../models/Seat.js';
import { User } from '../../../models/User.js';
import { SECOND } from '../../../platform/clock.js';
import { Refusal } from '../../../platform/errors.js';
import { followChanges } from '../../../platform/followChanges.js';
import { repeat } from '../../../platform/repeat.js';
import { ExpertIndex } from '../index/ExpertIndex.js';
import { forgetViewers } from '../viewers.js';
import { loadProfiles, UNUSED_FIELDS } from './loadProfiles.js';
import { Presence } from './Presence.js';

const LONGEST_WAIT_MS = 20 * SECOND;

let builtIndex = null;
let building = null;

/** This process's index. Just after a start, it waits a while for the first build. */
export async function expertIndex() {
  if (!builtIndex) await Promise.race([building, sleep(LONGEST_WAIT_MS, null, { ref: false })]);
  if (builtIndex) return builtIndex;
  throw new Refusal(503, 'search_starting', 'Search is starting up. Try again in a moment.');
}

const pipelineFor = (followers) => [
  {
    $match: {
      $or: followers.map(({ model, operations }) => ({
        'ns.coll': model.collection.name,
        operationType: { $in: operations },
      })),
    },
  },
  { $unset: ['updateDescription', ...UNUSED_FIELDS.map((field) => `fullDocument.${field}`)] },
];

/**
 * Keeps an index in step with the database, through one change stream. The server does not wait
 * for the build. `onStateChange` hears of each change in an expert's status, rate or next free time.
 */
export async function startIndexFeed({ onStateChange }) {
  const index = new ExpertIndex(await ExpertProfile.estimatedDocumentCount());
  let presence;
  // Set while a load is due or running: the ids that the stream has changed since.
  let followed = null;
  let markBuilt;
  building = new Promise((resolve) => (markBuilt = resolve));

  function announcing(id, change) {
    const before = index.liveStateOf(id);
    change();
    const after = index.liveStateOf(id);
    if (!isDeepStrictEqual(before, after)) onStateChange(after);
  }

  const setProfile = (id, profile) =>
    announcing(id, () =>
      profile?.listed ? index.put(profile, presence.of(id)) : index.remove(id),
    );
  const refreshPresence = (id) => announcing(id, () => index.setPresence(id, presence.of(id)));

  const followers = [
    {
      model: ExpertProfile,
      operations: ['insert', 'update', 'replace', 'delete'],
      apply(id, profile) {
        followed?.add(id);
        setProfile(id, profile);
      },
    },
    {
      model: Connection,
      operations: ['insert', 'delete'],
      apply: (id, connection) => refreshPresence(presence.noteConnection(id, Boolean(connection))),
    },
    {
      model: Seat,
      operations: ['insert', 'delete'],
      apply: (id, seat) => refreshPresence(presence.noteSeat(id, Boolean(seat))),
    },
    { model: User, operations: ['update', 'replace'], apply: (id) => forgetViewers([id]) },
    {
      model: Block,
      operations: ['insert', 'delete'],
      // A deletion does not say whose block it was.
      apply: (id, block) => forgetViewers(block && [block.blockerId, block.blockedId]),
    },
  ];
  const byCollection = new Map(followers.map((each) => [each.model.collection.name, each]));

  const stopFollowing = await followChanges({
    name: 'Discover feed',
    source: mongoose.connection.db,
    pipeline: pipelineFor(followers),
    options: { fullDocument: 'updateLookup', comment: 'Discover feed' },
    async onOpen() {
      presence = await Presence.load();
      forgetViewers();
      followed = new Set();
    },
    onChange: ({ ns, documentKey, fullDocument }) =>
      byCollection.get(ns.coll).apply(documentKey._id, fullDocument),
  });

  const stopLoading = repeat('Discover index build', SECOND, async (signal) => {
    const started = followed;
    if (!started) return;
    await loadProfiles({ index, setProfile, followed: started, signal });
    // If the stream broke meanwhile, another load is due.
    if (followed === started) followed = null;
    builtIndex = index;
    markBuilt();
  });

  return async () => {
    await Promise.all([stopLoading(), stopFollowing()]);
    builtIndex = null;
  };
}
