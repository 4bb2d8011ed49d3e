import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { BannedTerm } from '../src/models/BannedTerm.js';
import { ExpertProfile } from '../src/models/ExpertProfile.js';
import { User } from '../src/models/User.js';
import { importRoster } from '../src/services/roster/importRoster.js';
import { createApiClient } from './support/apiClient.js';
import { eventually } from './support/eventually.js';
import { startTestServer } from './support/testServer.js';

const CLI = fileURLToPath(new URL('../src/cli/main.js', import.meta.url));

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const lineFor = (name, fields) =>
  JSON.stringify({
    email: `${name}@example.com`,
    displayName: name,
    headline: 'Beekeeper',
    bio: 'Hives and honey.',
    industries: ['workshops'],
    rateCents: 150,
    country: 'US',
    ...fields,
  });

async function importLines(lines) {
  const problems = [];
  const onProblem = ({ line, problem }) => problems.push(`${line} ${problem}`);
  return { ...(await importRoster(lines, { onProblem, onProgress() {} })), problems };
}

test('the command lists good lines, names bad ones, and its experts can sign in', async () => {
  const file = path.join(server.dataDir, 'roster.jsonl');
  const untidy = {
    email: ' Ana@Example.com ',
    industries: ['Tech'],
    country: 'us',
    rateCents: '250',
  };
  await writeFile(file, `\uFEFF${lineFor('Ana', untidy)}\r\n\r\n{"email":\r\n${lineFor('Bo')}`);
  const env = { PATH: process.env.PATH, ...server.env };
  const run = promisify(execFile)(process.execPath, [CLI, 'operator', 'experts', 'import', file], {
    env,
  });
  await assert.rejects(run, {
    code: 1,
    stdout: /Done: 2 added, 0 updated, 0 unchanged, 1 refused/,
    stderr: /^Line 3: It is not valid JSON/m,
  });

  const email = 'ana@example.com';
  await server.anonymous.post('/auth/code', { email }).expect(200);
  const code = await server.signInCode(email);
  const { accessToken } = (await server.anonymous.post('/auth/verify', { email, code })).body;
  const ana = createApiClient(server.url, () => accessToken);
  const { body: earner } = await ana.get('/me/earner').expect(200);
  assert.deepEqual([earner.rateCents, earner.industries, earner.obstacle], [250, ['tech'], null]);
  assert.equal((await ana.get('/wallet').expect(200)).body.freeMinutesLeft, 300);
  await eventually(async () => {
    const { items } = (await ana.get('/experts?q=honey')).body;
    assert.deepEqual(
      items.map(({ displayName, verified }) => [displayName, verified]),
      [['Bo', true]],
    );
  });
});

test('each bad line says why', async () => {
  await BannedTerm.create({ _id: 'snake oil' });
  const closing = await server.member({ state: 'closing' });
  const cases = [
    [lineFor('c', { rateCents: 2.5 }), /rateCents: Use whole cents from 25 to 10000/],
    [lineFor('d', { country: 'KP' }), /country: KP is not on the whitelist/],
    [lineFor('e', { bio: 'Pure Snake Oil.' }), /bio: Remove “snake oil”/],
    [lineFor('f', { industries: ['bees'] }), /industries.0: Choose from/],
    [
      lineFor('g', { email: 'g', headline: undefined }),
      /email: Enter .* headline: Enter a headline/,
    ],
    [lineFor('first', { rateCents: 300 }), /email: Line 1 has the same address/],
    [`[${lineFor('h')}]`, /not a JSON object/],
    [lineFor('i', { displayName: 'Jos\uFFFD' }), /Save the file as UTF-8/],
    [lineFor('j', { bio: 'x'.repeat(70_000) }), /over 65536 characters/],
    [lineFor('k', { email: closing.email }), /being deleted/],
  ];
  const { added, problems } = await importLines([lineFor('first'), ...cases.map(([line]) => line)]);
  assert.deepEqual([added, problems.length], [1, cases.length]);
  cases.forEach(([, why], at) =>
    assert.match(problems[at], new RegExp(`^${at + 2} .*${why.source}`)),
  );
});

test('a second run adds nobody, keeps later edits, and applies changed lines', async () => {
  const member = await server.member();
  const lines = Array.from({ length: 600 }, (_, at) => lineFor(`bulk${at}`));
  lines.push(lineFor('Known', { email: member.email }));
  const none = { added: 0, updated: 0, unchanged: 0, refused: 0, problems: [] };
  assert.deepEqual(await importLines(lines), { ...none, added: 600, updated: 1 });
  assert.equal((await member.get('/me/earner')).body.listed, true);
  const accounts = await User.countDocuments();

  await member.patch('/me/earner', { rateCents: 999 }).expect(200);
  await ExpertProfile.updateOne({ displayName: 'bulk1' }, { suspended: true, skills: ['Mead'] });
  lines[1] = lineFor('bulk1', { rateCents: 175 });
  assert.deepEqual(await importLines(lines), { ...none, updated: 1, unchanged: 600 });
  assert.equal(await User.countDocuments(), accounts);
  assert.equal((await member.get('/me/earner')).body.rateCents, 999);
  const { rateCents, skills, listed } = await ExpertProfile.findOne({
    displayName: 'bulk1',
  }).lean();
  assert.deepEqual([rateCents, skills, listed], [175, ['Mead'], false]);
});
