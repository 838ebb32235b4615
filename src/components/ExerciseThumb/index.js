import {
  mdiMapMarkerDistance,
  mdiPlayCircleOutline,
  mdiRepeat,
  mdiTimerOutline,
} from '@mdi/js';
import {useState} from 'react';
import {thumbnailOf} from '../../../domain/media/urls.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';
import {IconTile} from '../index.js';

const MEASURE_ICONS = {
  reps: mdiRepeat,
  time: mdiTimerOutline,
  distance: mdiMapMarkerDistance,
};

/** What stands for an exercise that has no picture. */
export const iconOf = ({mediaType, measure}) =>
  mediaType === 'video' ? mdiPlayCircleOutline : MEASURE_ICONS[measure];

/** A square for lists. `exercise` needs only `measure`, `mediaUrl` and `mediaType`. */
export default function ExerciseThumb({exercise, size = 44}) {
  const styles = useStyles();
  const {Image} = useDevice();
  const [failedUrl, setFailedUrl] = useState(null);
  const {mediaUrl, mediaType} = exercise;

  return mediaType === 'image' && mediaUrl !== failedUrl ? (
    <Image
      uri={thumbnailOf(mediaUrl)}
      fit="cover"
      onError={() => setFailedUrl(mediaUrl)}
      style={[styles.image, {width: size, height: size}]}
    />
  ) : (
    <IconTile icon={iconOf(exercise)} size={size} />
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  image: {backgroundColor: colors.tint, borderRadius: radius.control},
}));
