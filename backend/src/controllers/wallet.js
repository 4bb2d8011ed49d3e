import { describeAutoRecharge, saveAutoRecharge } from '../services/wallet/autoRecharge.js';
import {
  createPaymentMethodPage,
  describeTestCard,
  saveTestCard,
} from '../services/wallet/paymentMethods.js';
import { topUpWallet } from '../services/wallet/topUps.js';
import { listMemberRows } from '../services/wallet/transactions.js';
import { describeWallet } from '../services/wallet/wallets.js';

export const getWallet = ({ userId }) => describeWallet(userId);

export const topUp = ({ userId, headers, body }) =>
  topUpWallet({ userId, idempotencyKey: headers['idempotency-key'], ...body });

export const listTransactions = ({ userId, query }) => listMemberRows(userId, query);

export const getAutoRecharge = ({ userId }) => describeAutoRecharge(userId);

export const setAutoRecharge = ({ userId, body }) => saveAutoRecharge(userId, body);

export const openPaymentMethodPage = ({ userId }) => createPaymentMethodPage(userId);

export const getTestCard = ({ userId }) => describeTestCard(userId);

export const setTestCard = ({ userId, body }) => saveTestCard(userId, body.behaviour);
