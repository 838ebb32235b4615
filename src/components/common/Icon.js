import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../assets/styles/index.js';
import {useGround} from './ground.js';

/** Draws an @mdi/js path. Without a `label` it is decoration. */
export default function Icon({path, size = 24, tone, label, style}) {
  const colors = useColors();
  const {onBrand} = useGround();
  const meaning = label
    ? {accessible: true, role: 'img', 'aria-label': label}
    : {'aria-hidden': true};

  return (
    <View {...meaning} style={[styles.icon, style]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colors[tone ?? (onBrand ? 'onPrimary' : 'ink')]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({icon: {pointerEvents: 'none'}});
