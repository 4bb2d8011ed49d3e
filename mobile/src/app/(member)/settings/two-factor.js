import { useState } from 'react';
import { RecoveryCodes } from '@/components/account/RecoveryCodes';
import { TwoFactorOn } from '@/components/account/TwoFactorOn';
import { TwoFactorSetup } from '@/components/account/TwoFactorSetup';
import { QueryState, Screen } from '@/components/ui';
import { useResource } from '@/hooks/useResource';
import { TWO_FACTOR_PATH } from '@/services/account';

export default function TwoFactor() {
  const status = useResource(TWO_FACTOR_PATH);
  const [codes, setCodes] = useState(null);
  const showCodes = ({ recoveryCodes }) => setCodes(recoveryCodes);
  return (
    <Screen title="Two-factor sign-in">
      {codes ? (
        <RecoveryCodes codes={codes} onDone={() => setCodes(null)} />
      ) : (
        <QueryState query={status}>
          {({ enabled, recoveryCodesLeft }) =>
            enabled ? (
              <TwoFactorOn codesLeft={recoveryCodesLeft} onDone={showCodes} />
            ) : (
              <TwoFactorSetup onDone={showCodes} />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
