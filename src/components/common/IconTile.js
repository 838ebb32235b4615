import {StyleSheet, View} from 'react-native';
import {radius, tones, useColors} from '../../assets/styles/index.js';
import Icon from './Icon.js';

export default function IconTile({icon, tone = 'info', size = 44, round}) {
  const colors = useColors();
  const {text, fill} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        {width: size, height: size, backgroundColor: colors[fill]},
      ]}
    >
      <Icon
        path={icon}
        size={Math.round(size * 0.56)}
        tone={tone === 'info' ? 'accent' : text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  round: {borderRadius: radius.round},
});
