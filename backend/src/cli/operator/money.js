import { settings } from '../../config/settings.js';
import { checkContract } from '../../providers/payments/contract.js';
import {
  findHeldEarnings,
  listUnansweredPayments,
  money,
  refund,
  release,
} from '../../services/operator/money.js';
import { auditLedger } from '../../services/wallet/audit.js';
import { addChange, addListing } from '../operatorParts.js';

async function showHeld() {
  let any = false;
  for await (const { memberId, heldCents } of findHeldEarnings()) {
    console.log(`${memberId}  ${money(heldCents)}`);
    any = true;
  }
  if (!any) console.log('None.');
}

async function audit() {
  const problems = await auditLedger();
  console.log(problems.join('\n') || 'The ledger is in order.');
  if (problems.length > 0) process.exitCode = 1;
}

async function checkProvider(options) {
  for await (const { name, problem, skipped } of checkContract(options)) {
    const verdict = skipped ? 'skip' : problem ? 'FAIL' : 'ok';
    console.log([`${verdict.padEnd(4)} ${name}`, skipped ?? problem].filter(Boolean).join(': '));
    if (problem) process.exitCode = 1;
  }
  if (!settings.PAYMENT_PROVIDER) console.log('That was the local provider. Set PAYMENT_PROVIDER.');
}

export default (program) => {
  const sessions = program.command('sessions').description('refund one');
  addChange(sessions, 'refund <id>', "by a receipt's reference, or a call's id", refund);

  const earnings = program.command('earnings').description('those held by the monthly cap');
  earnings.command('held').description('who has some').action(showHeld);
  addChange(earnings, 'release <member>', 'free them for the next payout run', release);

  program
    .command('ledger')
    .description('audit it')
    .command('audit')
    .description('check that ledger, wallets, sessions and payments agree')
    .action(audit);

  const payments = program.command('payments').description('the payment provider');
  addListing(payments, 'pending', 'payments with no answer yet', listUnansweredPayments, (each) => [
    each._id,
    each.createdAt.toISOString(),
    each.kind,
    money(each.amountCents),
    each.userId,
    `${each.attempts} attempts`,
  ]);
  payments
    .command('check')
    .description(
      'test the provider module against its contract; use sandbox keys, as it moves money',
    )
    .requiredOption('--payer <userId>', 'a user id whose payment method works')
    .option('--declining-payer <userId>', 'a user id whose charges are declined')
    .option('--account <accountId>', 'a connected account that can be paid')
    .action(checkProvider);
};
