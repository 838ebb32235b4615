import {StyleSheet, View} from 'react-native';
import {
  DRAWING,
  isDrawing,
  thumbnailOf,
} from '../../../../domain/media/urls.js';
import {makeStyles} from '../../../assets/styles/index.js';
import {iconOf} from '../../../components/ExerciseThumb/index.js';
import {Card, Icon, ListRow} from '../../../components/index.js';
import {useDevice} from '../../../hooks/index.js';

export default function ExerciseCard({exercise, subtitle, onPress}) {
  const styles = useStyles();
  const {Image} = useDevice();
  const {name, mediaUrl, mediaType} = exercise;
  return (
    <Card list onPress={onPress} style={styles.card}>
      <View style={styles.picture}>
        {mediaType === 'image' ? (
          <Image
            uri={isDrawing(mediaUrl) ? mediaUrl : thumbnailOf(mediaUrl)}
            fit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon path={iconOf(exercise)} size={48} tone="accent" />
        )}
      </View>
      <ListRow title={name} subtitle={subtitle} />
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {flexGrow: 1},
  picture: {
    aspectRatio: DRAWING.width / DRAWING.height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
}));
