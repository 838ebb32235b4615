import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {STAGES} from '../../../../domain/clients/schema.js';
import {makeStyles} from '../../../assets/styles/index.js';
import {Row, Text} from '../../../components/index.js';

const BAR_HEIGHTS = [8, 14, 20];

/** Three rising bars, filled as far as the client has come. */
export default function StageBars({stage}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const reached = STAGES.indexOf(stage);

  return (
    <Row top gap="xs">
      {STAGES.map((each, index) => (
        <View key={each} style={styles.stage}>
          <View style={styles.well}>
            <View
              style={[
                styles.bar,
                {height: BAR_HEIGHTS[index]},
                index <= reached && styles.reached,
              ]}
            />
          </View>
          <Text
            variant="caption"
            tone={each === stage ? 'link' : 'muted'}
            weight={each === stage ? 'semibold' : 'regular'}
            aria-hidden={each !== stage}
            maxFontSizeMultiplier={1.2}
          >
            {t(`common.stages.${each}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  stage: {flex: 1, gap: space.xs},
  well: {height: BAR_HEIGHTS.at(-1), justifyContent: 'flex-end'},
  bar: {backgroundColor: colors.line, borderRadius: space.xs},
  reached: {backgroundColor: colors.accent},
}));
