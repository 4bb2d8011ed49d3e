import { WorkSession } from '../models/WorkSession.js';
import { catchUpSession, endFor } from '../services/jobs/workDeadlines.js';
import { whenFundsRunOut, whenSilent } from '../services/metering/sessionDeadlines.js';

export default [
  {
    name: 'Work proposal, idle and pause timeouts',
    model: WorkSession,
    field: 'dueAt',
    handle: ({ _id }) => catchUpSession(_id),
  },
  whenSilent(['work'], endFor('connection_lost')),
  whenFundsRunOut(['work'], endFor('out_of_funds')),
];
