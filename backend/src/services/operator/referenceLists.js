import { earnerFields } from '#common/api/earner.js';
import { line } from '#common/api/fields.js';
import { AllowedCountry } from '../../models/AllowedCountry.js';
import { BannedTerm } from '../../models/BannedTerm.js';
import { ExpertProfile } from '../../models/ExpertProfile.js';
import { parseInput } from '../../platform/parseInput.js';
import { refreshListing } from '../earners/listing.js';

const PROFILES_AT_ONCE = 16;

const term = line({ min: 1, max: 80, label: 'a term' })
  .toLowerCase()
  .regex(/[\p{L}\p{N}]/u, 'A term needs a letter or a digit.');

const LISTS = {
  countries: { model: AllowedCountry, item: earnerFields.country },
  terms: { model: BannedTerm, item: term },
};

const parseItems = (list, typed) => [
  ...new Set(typed.map((each) => parseInput(LISTS[list].item, each))),
];

export const readList = async (list) => (await LISTS[list].model.distinct('_id')).sort();

/** Puts items on a list, or with `listed` false takes them off. One bad item refuses them all. */
export async function editList(list, typed, listed) {
  const { model } = LISTS[list];
  const items = parseItems(list, typed);
  const present = await model.distinct('_id', { _id: { $in: items } });
  const changed = listed ? items.filter((item) => !present.includes(item)) : present;
  if (listed) await model.insertMany(changed.map((_id) => ({ _id })));
  else await model.deleteMany({ _id: { $in: changed } });
  return { result: `${listed ? 'Added' : 'Removed'} ${changed.join(', ') || 'nothing'}.` };
}

/** Lists or delists these countries' earners. There may be too many for one transaction. */
export async function refreshCountries(typed) {
  const profiles = ExpertProfile.find({ country: { $in: parseItems('countries', typed) } });
  const options = { parallel: PROFILES_AT_ONCE };
  await profiles
    .select('_id')
    .lean()
    .cursor()
    .eachAsync(({ _id }) => refreshListing(_id), options);
}
