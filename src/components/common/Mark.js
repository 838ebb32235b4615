import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';
import {space, useColors} from '../../assets/styles/index.js';
import Text from './Text.js';

/** Three rising bars and a dot; `named` sets the app's name beside them. */
export default function Mark({size = 28, tone = 'onPrimary', named, style}) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden={!named} style={[styles.mark, style]}>
      <Svg width={size} height={size} viewBox="0 0 80 80">
        <G fill={colors[tone]}>
          <Rect x={1} y={56} width={23} height={24} rx={6} opacity={0.6} />
          <Rect x={28.5} y={41} width={23} height={39} rx={6} opacity={0.8} />
          <Rect x={56} y={26} width={23} height={54} rx={6} />
          <Circle cx={67.5} cy={10} r={10} />
        </G>
      </Svg>
      {named && (
        <Text
          allowFontScaling={false}
          variant="title"
          tone={tone}
          style={styles.name}
        >
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: space.sm + 2},
  name: {fontSize: 20},
});
