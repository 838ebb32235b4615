import isEqual from 'lodash/isEqual.js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Row, Text} from '../index.js';
import Bubble from './Bubble.js';
import NotSent from './NotSent.js';

function MessageRow({row}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  return (
    <View style={styles.row}>
      {row.startsDay && (
        <Text
          variant="caption"
          tone="muted"
          align="center"
          style={styles.divider}
        >
          {format.day(row.sentAt)}
        </Text>
      )}
      {row.isFirstUnread && (
        <Row gap="md" style={styles.divider}>
          <View style={styles.line} />
          <Text variant="caption" tone="link" weight="semibold">
            {t('messages.newMessages')}
          </Text>
          <View style={styles.line} />
        </Row>
      )}
      <Bubble row={row} />
      {row.status === 'unsent' && (
        <NotSent id={row.key} refusal={row.refusal} />
      )}
    </View>
  );
}

export default memo(MessageRow, isEqual);

const useStyles = makeStyles(({colors, space}) => ({
  row: {paddingVertical: space.xs},
  divider: {marginBottom: space.sm},
  line: {flex: 1, height: 1, backgroundColor: colors.primaryLight},
}));
