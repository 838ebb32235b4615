import {mdiClose, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline} from '@mdi/js';
import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {dark} from '../../assets/styles/colors.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';
import {IconButton, Row, Text} from '../index.js';
import Layer from '../overlays/Layer.js';

function Stage({uri, label, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Image} = useDevice();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const zoomable = useRef(null);
  const zoomBy = (step) => () => {
    zoomable.current.zoomBy(step);
  };

  return (
    <View
      style={[
        styles.stage,
        {
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        },
      ]}
    >
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon={mdiClose}
          tone="onPrimary"
          label={t('common.close')}
          onPress={onClose}
        />
        <Text
          variant="strong"
          tone="onPrimary"
          numberOfLines={1}
          style={styles.title}
        >
          {label}
        </Text>
        <IconButton
          icon={mdiMagnifyMinusOutline}
          tone="onPrimary"
          label={t('messages.zoomOut')}
          onPress={zoomBy(-0.5)}
        />
        <IconButton
          icon={mdiMagnifyPlusOutline}
          tone="onPrimary"
          label={t('messages.zoomIn')}
          onPress={zoomBy(0.5)}
        />
      </Row>
      <ReactNativeZoomableView
        ref={zoomable}
        minZoom={1}
        maxZoom={4}
        zoomStep={1}
        visualTouchFeedbackEnabled={false}
        style={styles.whole}
      >
        <Image uri={uri} label={label} fit="contain" style={styles.whole} />
      </ReactNativeZoomableView>
    </View>
  );
}

/** A photo over the whole screen, to pinch, double-tap and drag. */
export default function PhotoViewer(props) {
  return (
    <Layer label={props.label} onClose={props.onClose}>
      <Stage {...props} />
    </Layer>
  );
}

const useStyles = makeStyles(({space}) => ({
  stage: {flex: 1, backgroundColor: dark.canvas},
  bar: {padding: space.sm},
  title: {flex: 1},
  whole: {width: '100%', height: '100%'},
}));
