// A starting point. From here on the lists belong to the operator.
const COUNTRIES =
  'US CA GB IE AU NZ AT BE BR CH CZ DE DK ES FI FR GR IN IT JP MX NL NO PL PT RO SE SG'.split(' ');

const BANNED_TERMS = [
  'cash app',
  'cashapp',
  'escort',
  'get rich quick',
  'guaranteed returns',
  'miracle cure',
  'onlyfans',
  'pay me directly',
  'venmo',
  'western union',
  'whatsapp me',
];

const insertMissing = (collection, ids) =>
  collection.bulkWrite(
    ids.map((_id) => ({ replaceOne: { filter: { _id }, replacement: {}, upsert: true } })),
  );

export async function up({ context: db }) {
  await insertMissing(db.collection('allowedcountries'), COUNTRIES);
  await insertMissing(db.collection('bannedterms'), BANNED_TERMS);
}
