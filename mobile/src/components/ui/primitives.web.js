// react-native-web's View and Text set up gestures, measuring and a locale on every render, which
// is about half the cost of drawing a card. These give the same element and styles without that,
// and hand over to the originals when a prop asks for more.
import { use } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import InText from 'react-native-web/dist/exports/Text/TextAncestorContext';

const asksForMore = (props) => Object.values(props).some((value) => value !== undefined);

export function Box(props) {
  const { style, testID, role, 'aria-label': label, 'aria-hidden': hidden, ...rest } = props;
  const { children, ...more } = rest;
  if (asksForMore(more)) return <View {...props} />;
  const [className, inline] = StyleSheet([styles.box$raw, style]);
  return (
    <div
      className={className}
      style={inline}
      data-testid={testID}
      role={role}
      aria-label={label}
      aria-hidden={hidden}
    >
      {children}
    </div>
  );
}

export function Words(props) {
  const { style, testID, numberOfLines, 'aria-hidden': hidden, ...rest } = props;
  const { children, allowFontScaling: _, ...more } = rest;
  const isNested = use(InText);
  if (asksForMore(more)) return <Text {...props} />;
  const [className, inline] = StyleSheet([
    isNested ? styles.nested$raw : styles.words$raw,
    numberOfLines === 1 && styles.oneLine,
    numberOfLines > 1 && [styles.someLines, { WebkitLineClamp: numberOfLines }],
    style,
  ]);
  return (
    <span
      className={className}
      style={inline}
      dir={isNested ? undefined : 'auto'}
      data-testid={testID}
      aria-hidden={hidden}
    >
      {typeof children === 'object' ? <InText value>{children}</InText> : children}
    </span>
  );
}

const RESET = { border: '0 solid black', boxSizing: 'border-box' };

// A `$raw` style becomes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    ...RESET,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    position: 'relative',
    zIndex: 0,
  },
  words$raw: {
    ...RESET,
    position: 'relative',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  nested$raw: RESET,
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
  someLines: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
});
