import { Field } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function AmountField(props) {
  return <Field inputMode="decimal" prefix={useFormat().currencySign} {...props} />;
}
