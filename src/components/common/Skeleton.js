import {Skeleton as BaseSkeleton} from '@rneui/themed';
import times from 'lodash/times.js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';
import Card from './Card.js';

function Bone(props) {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <BaseSkeleton
      aria-hidden
      style={styles.bone}
      skeletonStyle={still ? styles.bone : styles.pulse}
      {...props}
    />
  );
}

/** Stands in while data loads: a card of `rows`, or one block of a `height`. */
export default function Skeleton({rows = 3, height, width, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      {height ? (
        <Bone height={height} width={width} />
      ) : (
        <Card list>
          {times(rows, (row) => (
            <View key={row} style={styles.row}>
              <Bone width={44} height={44} />
              <View style={styles.lines}>
                <Bone width="55%" height={14} />
                <Bone width="80%" height={10} />
              </View>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  bone: {backgroundColor: colors.line, borderRadius: radius.card},
  pulse: {backgroundColor: colors.neutralFill},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: sizes.cardPadding,
  },
  lines: {flex: 1, gap: space.sm},
}));
