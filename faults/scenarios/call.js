import { isLive } from '#common/calls.js';
import { attendAll, runAndEnd, stopAll, waitUntil } from './ending.js';

export async function call({ member, earner }, run) {
  const { dice } = run;
  const kind = dice.one(['call', 'video']);
  await member.post('/calls', { expertId: earner.id, kind, rateCents: earner.rateCents });
  // The reply to a ring that went through may have been lost.
  const { call: rung } = await member.get('/calls/current');
  if (!rung) return;

  const path = `/calls/${rung.id}`;
  const isOver = async () => !isLive(await member.get(path));
  const answer = dice.weighted({ connect: 90, decline: 4, ignore: 3, noMedia: 3 });
  if (answer !== 'ignore')
    await earner.post(`${path}/${answer === 'decline' ? 'decline' : 'accept'}`);

  const sides = attendAll([member, earner], rung.id);
  if (answer === 'connect') {
    await Promise.all([member.post(`${path}/media`), earner.post(`${path}/media`)]);
    const hangUp = (actor) => actor.post(`${path}/end`);
    await runAndEnd({ sessionId: rung.id, sides, hangUp, isOver }, run);
  }
  await waitUntil(isOver, `Call ${rung.id} never ended.`);
  await stopAll(sides);
}
