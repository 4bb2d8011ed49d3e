import { ExpertProfile } from '../../src/models/ExpertProfile.js';

/** A listed profile with plain values wherever `fields` gives none. */
export const profileWith = (fields) =>
  new ExpertProfile({
    displayName: 'Sam Lee',
    headline: 'Adviser',
    industries: ['finance'],
    languages: ['en'],
    rateCents: 200,
    verified: true,
    listed: true,
    ...fields,
  }).toObject();

/** Puts profiles into Discover without making their accounts, and returns their ids. */
export async function listProfiles(list) {
  const profiles = await ExpertProfile.insertMany(list.map(profileWith), { lean: true });
  return profiles.map(({ _id }) => _id);
}
