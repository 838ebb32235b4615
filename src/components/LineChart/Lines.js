import clamp from 'lodash/clamp.js';
import {Circle, G, Line, Path} from 'react-native-svg';
import {Grid, LineChart} from 'react-native-svg-charts';
import {useColors} from '../../assets/styles/index.js';
import {HORIZONTAL_INSET} from './usePlotLayout.js';

const UNLABELLED_MARKER_HEIGHT = 6;
const MIN_DOT_DIAMETER = 3.5;
const MAX_DOT_DIAMETER = 7;

/** The SVG props of a series' line. */
export const getStrokeProps = ({tone = 'accent', dashed}, colors) => ({
  stroke: colors[tone],
  strokeWidth: 2.5,
  strokeLinejoin: 'round',
  strokeDasharray: dashed ? [5, 3] : undefined,
});

// LineChart passes its children the scales `x` and `y`.

function GridLines({y, values}) {
  const colors = useColors();
  return (
    <Grid
      direction="HORIZONTAL"
      y={y}
      ticks={values}
      svg={{stroke: colors.line, x1: HORIZONTAL_INSET}}
    />
  );
}

function MarkerLines({y, markers}) {
  const colors = useColors();
  const [bottom] = y.range();
  return markers.map(({x, labelBox, isMajor}, index) => (
    <Line
      key={index}
      x1={x}
      x2={x}
      y1={2}
      y2={labelBox || isMajor ? bottom : 2 + UNLABELLED_MARKER_HEIGHT}
      stroke={colors.outline}
      strokeDasharray={labelBox && !isMajor ? [3, 3] : undefined}
    />
  ));
}

function TargetLine({x, y, value}) {
  const colors = useColors();
  const [left, right] = x.range();
  return (
    <Line
      {...getStrokeProps({tone: 'good', dashed: true}, colors)}
      strokeWidth={1.5}
      x1={left}
      x2={right}
      y1={y(value)}
      y2={y(value)}
    />
  );
}

/** One path of round-capped stubs, since hundreds of Circles are slow on phones. */
function Dots({x, y, points, seriesKey, color, diameter, opacity}) {
  const path = points
    .filter((point) => point[seriesKey] != null)
    .map((point) => `M${x(point.dayOffset)} ${y(point[seriesKey])}h0.01`)
    .join('');
  return (
    <Path
      d={path}
      stroke={color}
      strokeLinecap="round"
      strokeWidth={diameter}
      strokeOpacity={opacity}
    />
  );
}

function Selection({x, y, point, series}) {
  const colors = useColors();
  const [bottom, top] = y.range();
  const pointX = x(point.dayOffset);
  return (
    <G>
      <Line x1={pointX} x2={pointX} y1={top} y2={bottom} stroke={colors.ink} />
      {series
        .filter(({key}) => point[key] != null)
        .map((line) => (
          <Circle
            key={line.key}
            cx={pointX}
            cy={y(point[line.key])}
            r={5}
            fill={colors.surface}
            stroke={getStrokeProps(line, colors).stroke}
            strokeWidth={3}
          />
        ))}
    </G>
  );
}

export default function Lines({
  height,
  layout,
  series,
  points,
  target,
  valueTicks,
  selectedPoint,
}) {
  const colors = useColors();
  const pointSpacing = layout.width / points.length;
  const dotDiameter = clamp(
    pointSpacing / 2,
    MIN_DOT_DIAMETER,
    MAX_DOT_DIAMETER,
  );
  const data = series.map((line) => ({
    data: layout.vertices.map((vertex) => ({
      dayOffset: vertex.dayOffset,
      value: vertex[line.key],
    })),
    svg: getStrokeProps(line, colors),
  }));

  return (
    <LineChart
      style={{height}}
      data={data}
      xAccessor={({item}) => item.dayOffset}
      yAccessor={({item}) => item.value}
      xMin={0}
      xMax={layout.dayCount}
      yMin={valueTicks[0]}
      yMax={valueTicks.at(-1)}
      contentInset={{
        top: layout.labelHeight / 2,
        bottom: layout.labelHeight / 2,
        left: HORIZONTAL_INSET,
        right: HORIZONTAL_INSET,
      }}
    >
      <GridLines belowChart values={valueTicks} />
      {target !== null && <TargetLine belowChart value={target} />}
      <MarkerLines belowChart markers={layout.markerRows.flat()} />
      {series.map((line) => (
        <Dots
          key={line.key}
          points={points}
          seriesKey={line.key}
          color={getStrokeProps(line, colors).stroke}
          diameter={dotDiameter}
          opacity={layout.isAveraged ? 0.3 : 1}
        />
      ))}
      {selectedPoint && <Selection point={selectedPoint} series={series} />}
    </LineChart>
  );
}
