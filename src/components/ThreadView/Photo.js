import {mdiImageOffOutline, mdiImageOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {thumbnailOf} from '../../../domain/media/urls.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';
import {selectUpload} from '../../store/messages/slice.js';
import {Icon, ProgressRing, Text, Touchable} from '../index.js';
import PhotoViewer from './PhotoViewer.js';

/** Its frame has a fixed shape, so that the list doesn't jump as photos load. */
export default function Photo({row, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Image} = useDevice();
  const progress = useSelector((state) => selectUpload(state, row.key));
  const [isOpen, setOpen] = useState(false);
  const [failedUri, setFailedUri] = useState(null);
  const uri = row.localPhotoUri ?? thumbnailOf(row.imageUrl);
  const label = t('messages.photoFrom', {name: row.senderName});

  if (failedUri === uri) {
    return (
      <Touchable
        onPress={() => setFailedUri(null)}
        style={[styles.frame, style]}
      >
        <Icon path={mdiImageOffOutline} size={32} tone="muted" />
        <Text variant="small" tone="muted" align="center" style={styles.words}>
          {t('messages.photoMissing')}
        </Text>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable
        label={label}
        onPress={() => setOpen(true)}
        style={[styles.frame, style]}
      >
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <Icon path={mdiImageOutline} size={44} tone="accent" />
        </View>
        <Image
          uri={uri}
          label={label}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressRing
              percent={Math.floor(progress * 100)}
              tone="accent"
              label={t('messages.uploading')}
            />
          </View>
        )}
      </Touchable>
      {isOpen && (
        <PhotoViewer
          uri={row.localPhotoUri ?? row.imageUrl}
          label={label}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'};

const useStyles = makeStyles(({colors, radius, space}) => ({
  centred,
  frame: {
    ...centred,
    aspectRatio: 4 / 3,
    backgroundColor: colors.tint,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  words: {padding: space.sm},
  progress: {
    padding: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.round,
  },
}));
