import Svg, {Line} from 'react-native-svg';
import {useColors} from '../../assets/styles/index.js';
import {Row, Text} from '../index.js';
import {getStrokeProps} from './Lines.js';

/** Names the lines of a chart with several series. */
export default function Legend({series}) {
  const colors = useColors();
  return (
    <Row aria-hidden gap="md">
      {series.map((line) => (
        <Row key={line.key} gap="xs">
          <Svg width={13} height={4}>
            <Line x2={13} y1={2} y2={2} {...getStrokeProps(line, colors)} />
          </Svg>
          <Text variant="caption" tone="muted">
            {line.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
