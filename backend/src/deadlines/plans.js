import { Plan } from '../models/Plan.js';
import { MINUTE } from '../platform/clock.js';
import { renewPlan } from '../services/plans/plans.js';

export default [
  { name: 'Renew plans', model: Plan, field: 'renewsAt', everyMs: MINUTE, handle: renewPlan },
];
