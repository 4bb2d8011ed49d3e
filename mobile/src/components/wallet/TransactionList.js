import { useState } from 'react';
import { DetailRow, PagedList, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { plural } from '@/services/format';
import { MoneyRow } from './MoneyRow';
import { ReceiptLines } from './ReceiptLines';
import { transactionWords } from './transactionWords';

/** A PagedList of ledger rows, in which a charge or an earning opens its arithmetic. */
export function TransactionList(props) {
  const [opened, setOpened] = useState(null);
  return (
    <>
      <PagedList
        gap="sm"
        renderItem={(row) => <TransactionRow row={row} onOpen={setOpened} />}
        {...props}
      />
      {opened && <ReceiptSheet row={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

function TransactionRow({ row, onOpen }) {
  const format = useFormat();
  const { amountCents, receipt } = row;
  const sign = ['−', '', '+'][Math.sign(amountCents) + 1];
  const freeMinutes = row.type === 'charge' && receipt.freeMinutesUsed;
  const notes = [format.when(row.createdAt), freeMinutes && plural(freeMinutes, 'free minute')];
  return (
    <MoneyRow
      {...transactionWords(row)}
      subtitle={notes.filter(Boolean).join(' · ')}
      amount={sign + format.money(Math.abs(amountCents))}
      amountTone={amountCents > 0 ? 'success' : 'plain'}
      onPress={receipt ? () => onOpen(row) : undefined}
    />
  );
}

function ReceiptSheet({ row, onClose }) {
  const format = useFormat();
  return (
    <Sheet title={transactionWords(row).title} onClose={onClose}>
      <Text tone="secondary">
        {format.date(row.createdAt)}, {format.time(row.createdAt)}
      </Text>
      <ReceiptLines receipt={row.receipt} earner={row.account === 'earnings'} />
      {row.availableAt && <DetailRow label="Hold ends" value={format.date(row.availableAt)} />}
      <Text selectable variant="caption" tone="muted">
        Reference {row.id}
      </Text>
    </Sheet>
  );
}
