import { newId } from '../../src/platform/defineModel.js';
import { openMeter, settleMeter } from '../../src/services/metering/meter.js';
import { inTransaction } from '../../src/platform/transaction.js';

/** Bills a session of this length through the real meter, and moves the clock by as much. */
export function billSession(server, payer, payee, { seconds, kind = 'call', ...terms }) {
  const { rateCents = payee.rateCents } = terms;
  const sessionId = newId();
  // One transaction, so that no deadline sees a running meter that has no call or room behind it.
  return inTransaction(async () => {
    await openMeter({ kind, sessionId, payerId: payer.id, payeeId: payee.id, rateCents });
    server.clock.jump(seconds);
    return settleMeter(sessionId);
  });
}
