/** A stand-in for a payment service, used in local mode. No money moves. */
export const testProvider = {
  charge: async ({ idempotencyKey }) => ({ status: 'succeeded', reference: idempotencyKey }),
  createConnectedAccount: async ({ userId }) => ({ accountId: `test_account_${userId}` }),
};
