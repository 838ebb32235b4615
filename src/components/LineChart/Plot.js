import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import {useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {radius} from '../../assets/styles/index.js';
import {DateAxis, MarkerLabels, ValueAxis} from './Axes.js';
import Lines from './Lines.js';

const INDEX_STEP_BY_KEY = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
};

/** The lines and their axes. The whole plot is one target, which selects the nearest point. */
export default function Plot({
  label,
  height,
  layout,
  series,
  points,
  target,
  valueTicks,
  formatValue,
  selectedIndex,
  onSelectIndex,
}) {
  const pressX = useRef(undefined);
  const lastIndex = points.length - 1;
  const currentIndex = selectedIndex < 0 ? lastIndex : selectedIndex;

  function recordPressX({nativeEvent}) {
    pressX.current = nativeEvent.locationX;
  }

  function findNearestIndex(x) {
    const getDistance = ({dayOffset}) =>
      Math.abs(layout.getOffsetX(dayOffset) - x);
    return points.indexOf(minBy(points, getDistance));
  }

  // A press from a keyboard or a screen reader has no position.
  function selectPressedPoint() {
    const x = pressX.current;
    pressX.current = undefined;
    onSelectIndex(x === undefined ? currentIndex : findNearestIndex(x));
  }

  function moveSelection(event) {
    const step = INDEX_STEP_BY_KEY[event.key];
    if (step === undefined) return;
    event.preventDefault();
    onSelectIndex(clamp(currentIndex + step, 0, lastIndex));
  }

  return (
    <View style={styles.row}>
      <ValueAxis
        ticks={valueTicks}
        formatValue={formatValue}
        height={height}
        layout={layout}
      />
      <Pressable
        role="button"
        aria-label={label}
        onLayout={layout.onLayout}
        onPressIn={recordPressX}
        onPress={selectPressedPoint}
        onKeyDown={moveSelection}
        style={styles.plot}
      >
        <View aria-hidden style={styles.content}>
          <MarkerLabels layout={layout} />
          <Lines
            height={height}
            layout={layout}
            series={series}
            points={points}
            target={target}
            valueTicks={valueTicks}
            selectedPoint={points[selectedIndex]}
          />
          <DateAxis layout={layout} />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  plot: {flex: 1, borderRadius: radius.control},
  // On phones locationX is relative to the touched view, which must be the Pressable.
  content: {pointerEvents: 'none'},
});
