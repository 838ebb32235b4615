import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DRAWING, isDrawing} from '../../../domain/media/urls.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';
import {Button, Text} from '../index.js';

/** An exercise's picture or video, as wide as its parent; nothing if it has none. */
export default function ExerciseMedia({exercise, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Image, Video} = useDevice();
  const [failedUrl, setFailedUrl] = useState(null);
  const {name, mediaUrl, mediaType} = exercise;
  if (!mediaUrl) return null;

  const source = {
    uri: mediaUrl,
    onError: () => setFailedUrl(mediaUrl),
    style: StyleSheet.absoluteFill,
  };
  const media =
    mediaType === 'video' ? (
      <Video key={mediaUrl} {...source} label={t('media.video', {name})} loop />
    ) : (
      <Image {...source} label={t('media.picture', {name})} fit="contain" />
    );

  return (
    <View style={[styles.frame, isDrawing(mediaUrl) && styles.drawing, style]}>
      {mediaUrl === failedUrl ? (
        <>
          <Text variant="small" tone="muted" align="center">
            {t(`media.unavailable.${mediaType}`)}
          </Text>
          <Button
            small
            variant="clear"
            title={t('common.tryAgain')}
            onPress={() => setFailedUrl(null)}
          />
        </>
      ) : (
        media
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  drawing: {aspectRatio: DRAWING.width / DRAWING.height},
}));
