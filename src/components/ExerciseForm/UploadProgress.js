import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {Button, Column, Row, Text} from '../index.js';

export default function UploadProgress({progress, onCancel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  return (
    <Row gap="md">
      <Column gap="xs" grow>
        <Text variant="small">
          {percent < 100
            ? t('media.uploading', {percent})
            : t('media.preparing')}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={t('media.upload')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, {width: `${percent}%`}]} />
        </View>
      </Column>
      <Button
        small
        variant="outline"
        title={t('common.cancel')}
        label={t('media.cancelUpload')}
        onPress={onCancel}
      />
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  track: {
    height: space.sm,
    backgroundColor: colors.line,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  done: {height: '100%', backgroundColor: colors.accent},
}));
