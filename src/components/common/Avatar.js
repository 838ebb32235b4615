import {Avatar as BaseAvatar} from '@rneui/themed';
import {View} from 'react-native';
import {getInitials} from '../../../domain/names.js';
import {makeStyles} from '../../assets/styles/index.js';
import Text from './Text.js';

/** Initials in a circle. `onTint` keeps it visible on a selected row. */
export default function Avatar({name, size = 44, onTint}) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <BaseAvatar
        rounded
        size={size}
        renderCustomContent={
          <Text
            variant="strong"
            tone="link"
            allowFontScaling={false}
            align="center"
            style={{fontSize: size * 0.36, lineHeight: size}}
          >
            {getInitials(name)}
          </Text>
        }
        containerStyle={onTint ? styles.onTint : styles.circle}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  circle: {backgroundColor: colors.tint},
  onTint: {backgroundColor: colors.surface},
}));
