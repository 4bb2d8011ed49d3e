import { Text, TextInput } from 'react-native';
import { useMarkedPieces } from './useMarkedPieces';

/** A phone's text input draws styled children in place of a value. */
export function MarkedInput({ value, marks, ...props }) {
  const pieces = useMarkedPieces(value, marks);
  return (
    <TextInput {...props}>
      <Text>{pieces}</Text>
    </TextInput>
  );
}
