import { useRef, useState } from 'react';
import { View } from 'react-native';
import { RATE_BAR_STARTS } from '#common/discover.js';
import { MAX_RATE_CENTS, MIN_RATE_CENTS } from '#common/money.js';
import { useFormat } from '@/hooks/useFormat';
import {
  positionOf,
  RATE_STOPS,
  stopAbove,
  stopAt,
  stopBelow,
} from '@/services/discover/rateScale';
import { makeStyles, radius, shadow, TOUCH_TARGET } from '@/theme';

const TALLEST_BAR = 56;
const KNOB = 26;
const STEPS = {
  increment: stopAbove,
  decrement: stopBelow,
  ArrowRight: stopAbove,
  ArrowUp: stopAbove,
  ArrowLeft: stopBelow,
  ArrowDown: stopBelow,
  Home: () => MIN_RATE_CENTS,
  End: () => MAX_RATE_CENTS,
};
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

const percent = (position) => `${position * 100}%`;

/** A range of rates over a histogram of how many experts charge each. */
export function RateSlider({ bars, low, high, onChange }) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const counts = RATE_BAR_STARTS.map((_, index) => bars?.[index]?.count ?? 0);
  const most = Math.max(1, ...counts);
  const selection = { left: percent(positionOf(low)), right: percent(1 - positionOf(high)) };
  return (
    <View style={styles.slider}>
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              RATE_STOPS[index + 1] > low && RATE_STOPS[index] < high && styles.barInRange,
              { height: count && 3 + (count / most) * (TALLEST_BAR - 3) },
            ]}
          />
        ))}
      </View>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.lane}>
        <View style={styles.track} />
        <View style={[styles.track, styles.selection, selection]} />
        <Thumb
          label="Lowest rate slider"
          cents={low}
          width={width}
          // Where the thumbs meet, the one with more room to move lies on top.
          raised={positionOf(low) > 0.5}
          onMove={(cents) => onChange(Math.min(cents, high), high)}
        />
        <Thumb
          label="Highest rate slider"
          cents={high}
          width={width}
          onMove={(cents) => onChange(low, Math.max(cents, low))}
        />
      </View>
    </View>
  );
}

function Thumb({ label, cents, width, raised, onMove }) {
  const styles = useStyles();
  const format = useFormat();
  const grip = useRef(null);

  function take({ nativeEvent }) {
    grip.current = { pageX: nativeEvent.pageX, position: positionOf(cents) };
    // True keeps a phone's scroll view from taking the touch.
    return true;
  }

  function drag({ nativeEvent }) {
    const stop = stopAt(grip.current.position + (nativeEvent.pageX - grip.current.pageX) / width);
    if (stop !== cents) onMove(stop);
  }

  function stepByKey(event) {
    if (!STEPS[event.key]) return;
    event.preventDefault();
    onMove(STEPS[event.key](cents));
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={MIN_RATE_CENTS}
      aria-valuemax={MAX_RATE_CENTS}
      aria-valuenow={cents}
      aria-valuetext={format.rate(cents)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => onMove(STEPS[nativeEvent.actionName](cents))}
      onKeyDown={stepByKey}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={take}
      onResponderMove={drag}
      style={[styles.thumb, { left: percent(positionOf(cents)), zIndex: raised ? 1 : 0 }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slider: { marginHorizontal: TOUCH_TARGET / 2, userSelect: 'none' },
  bars: {
    height: TALLEST_BAR,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginBottom: 3 - TOUCH_TARGET / 2,
  },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.border },
  barInRange: { backgroundColor: colors.primary },
  lane: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { position: 'absolute', left: 0, right: 0, height: 3, backgroundColor: colors.border },
  selection: { backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    cursor: 'pointer',
    touchAction: 'none',
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
