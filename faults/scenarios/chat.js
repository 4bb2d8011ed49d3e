import { randomUUID } from 'node:crypto';
import { messageAddress } from '#common/encryption/addresses.js';
import { sealEnvelope } from '#common/encryption/envelope.js';
import { passTime } from '../actor.js';

export async function chat({ member, earner }, { dice, journal }) {
  const { keys } = await member.get(`/chats/${earner.id}`);
  async function say() {
    const id = randomUUID();
    const envelope = await sealEnvelope({
      identity: member.identity,
      recipients: [...keys.own, ...keys.partner],
      address: messageAddress({ id, senderId: member.id, recipientId: earner.id }),
      content: { text: 'One more question.' },
    });
    const body = { id, envelope, acceptedRateCents: earner.rateCents };
    const { message } = await member.post(`/chats/${earner.id}/messages`, body);
    if (message) journal.messages.push({ id, chargeCents: message.chargeCents });
  }
  for (let bursts = dice.between(2, 4); bursts > 0; bursts -= 1) {
    await Promise.all(Array.from({ length: dice.between(2, 5) }, say));
    await passTime(dice.between(0, 50));
  }
}
