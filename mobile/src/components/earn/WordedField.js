import { Field } from '@/components/ui';
import { InputContext } from '@/components/ui/Field';
import { MarkedInput } from './MarkedInput';

const MARKED = { Input: MarkedInput };

/** A Field that highlights its `marks` where they stand, while the member types. */
export function WordedField(props) {
  return (
    <InputContext value={MARKED}>
      <Field {...props} />
    </InputContext>
  );
}
