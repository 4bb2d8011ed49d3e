import { choosePlan, describePlan } from '../services/plans/plans.js';

export const getPlan = ({ userId }) => describePlan(userId);

export const changePlan = ({ userId, body }) => choosePlan(userId, body);
