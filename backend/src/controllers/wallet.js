import { topUpWallet } from '../services/wallet/topUps.js';
import { listMemberRows } from '../services/wallet/transactions.js';
import { describeWallet } from '../services/wallet/wallets.js';

export const getWallet = ({ userId }) => describeWallet(userId);

export const topUp = ({ userId, headers, body }) =>
  topUpWallet({ userId, idempotencyKey: headers['idempotency-key'], ...body });

export const listTransactions = ({ userId, query }) => listMemberRows(userId, query);
