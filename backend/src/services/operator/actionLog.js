import { userInfo } from 'node:os';
import { OperatorAction } from '../../models/OperatorAction.js';
import { findPage } from '../../platform/paging.js';
import { inTransaction } from '../../platform/transaction.js';

/**
 * Makes a change and logs it in one transaction. `change()` returns `{ result, memberId? }`, where
 * `result` is a sentence that names nobody. That sentence is returned.
 */
export function logged({ command, note, operator = userInfo().username }, change) {
  return inTransaction(async () => {
    const { result, memberId } = await change();
    await OperatorAction.create({ operator, command, note, result, memberId });
    return result;
  });
}

export const listActions = (memberId, paging) =>
  findPage(OperatorAction, memberId ? { memberId } : {}, paging);
