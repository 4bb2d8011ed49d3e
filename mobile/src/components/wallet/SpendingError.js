import { useState } from 'react';
import { ErrorNotice } from '@/components/ui';
import { TopUpSheet } from './TopUpSheet';

/** Why a step that costs money was refused. A lack of funds offers a top-up, and goes after one. */
export function SpendingError({ error }) {
  const [toppingUp, setToppingUp] = useState(false);
  const [mended, setMended] = useState(null);
  const topUp = { title: 'Top up', onPress: () => setToppingUp(true) };
  const shown = error?.status === 402 ? { message: error.message, action: topUp } : error;
  return (
    <>
      {error !== mended && <ErrorNotice error={shown} />}
      {toppingUp && (
        <TopUpSheet onToppedUp={() => setMended(error)} onClose={() => setToppingUp(false)} />
      )}
    </>
  );
}
