import { Call } from '../models/Call.js';
import { CALL_KINDS } from '../services/calls/callRecords.js';
import { endForLackOfFunds, endForSilence, giveUpIfOverdue } from '../services/calls/ending.js';
import { whenFundsRunOut, whenSilent } from '../services/metering/sessionDeadlines.js';

export default [
  { name: 'Ring and connect timeout', model: Call, field: 'givesUpAt', handle: giveUpIfOverdue },
  whenSilent(CALL_KINDS, endForSilence, Call),
  whenFundsRunOut(CALL_KINDS, endForLackOfFunds),
];
