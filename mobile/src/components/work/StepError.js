import { useState } from 'react';
import { ErrorNotice } from '@/components/ui';
import { TopUpSheet } from '@/components/wallet/TopUpSheet';

/** Why a step was refused, with a way to top up when that was the reason. */
export function StepError({ error }) {
  const [toppingUp, setToppingUp] = useState(false);
  const topUp = { title: 'Top up', onPress: () => setToppingUp(true) };
  return (
    <>
      <ErrorNotice
        error={error?.status === 402 ? { message: error.message, action: topUp } : error}
      />
      {toppingUp && <TopUpSheet onClose={() => setToppingUp(false)} />}
    </>
  );
}
