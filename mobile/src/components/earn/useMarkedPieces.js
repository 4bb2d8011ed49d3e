import { Text } from 'react-native';
import { makeStyles } from '@/theme';

/** `text` in pieces, with each `{ start, end }` of `marks` highlighted. */
export function useMarkedPieces(text, marks) {
  const styles = useStyles();
  const pieces = marks.flatMap(({ start, end }, index) => [
    text.slice(marks[index - 1]?.end ?? 0, start),
    <Text key={start} testID="banned-term" style={styles.mark}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return [...pieces, text.slice(marks.at(-1)?.end ?? 0)];
}

const useStyles = makeStyles((colors) => ({
  mark: {
    backgroundColor: `${colors.danger}40`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.danger,
    borderRadius: 3,
  },
}));
