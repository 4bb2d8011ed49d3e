import { describeInsights } from '../services/wallet/insights.js';
import { describeEarnings, listPayoutHistory } from '../services/wallet/payouts.js';

export const getEarnings = ({ userId }) => describeEarnings(userId);

export const listPayouts = ({ userId, query }) => listPayoutHistory(userId, query);

export const getInsights = ({ userId }) => describeInsights(userId);
