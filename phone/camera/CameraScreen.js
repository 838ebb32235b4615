import {mdiCameraFlipOutline, mdiClose, mdiFlash, mdiFlashOff} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Camera} from 'react-native-vision-camera';
import {dark} from '../../src/assets/styles/colors.js';
import {radius, sizes, space} from '../../src/assets/styles/index.js';
import {IconButton, Text, Touchable} from '../../src/components/index.js';
import {usePhotoCamera} from './usePhotoCamera.js';

const PROBLEMS = ['failed', 'stopped', 'unavailable'];
const SHUTTER = 60;

/** Without `onPress` it only holds its place, so that the shutter stays centred. */
const Control = (props) => (
  <View style={styles.place}>
    {props.onPress && (
      <IconButton {...props} tone="onPrimary" style={styles.control} />
    )}
  </View>
);

/** Dark in both modes, as cameras are. */
export default function CameraScreen({onPhoto, onClose}) {
  const {t} = useTranslation();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const camera = usePhotoCamera(onPhoto);
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <View style={[styles.screen, safeArea]} onAccessibilityEscape={onClose}>
      <View style={styles.bar}>
        <Control
          icon={mdiClose}
          label={t('device.camera.close')}
          onPress={onClose}
        />
        <Control
          role="switch"
          aria-checked={camera.isFlashOn}
          icon={camera.isFlashOn ? mdiFlash : mdiFlashOff}
          label={t('device.camera.flash')}
          onPress={camera.toggleFlash}
        />
      </View>
      <View style={styles.viewfinder}>
        {camera.viewfinder && (
          <Camera
            {...camera.viewfinder}
            resizeMode="contain"
            enableNativeTapToFocusGesture
            enableNativeZoomGesture
            style={StyleSheet.absoluteFill}
          />
        )}
        {PROBLEMS.includes(camera.status) && (
          <Text
            role="alert"
            tone="onPrimary"
            align="center"
            style={styles.problem}
          >
            {t(`device.camera.${camera.status}`)}
          </Text>
        )}
      </View>
      <View style={[styles.bar, styles.shutterBar]}>
        <Control />
        <Touchable
          label={t('device.camera.shutter')}
          disabled={!camera.take}
          onPress={camera.take}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <Control
          icon={mdiCameraFlipOutline}
          label={t('device.camera.flip')}
          onPress={camera.flip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: dark.canvas},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  shutterBar: {justifyContent: 'space-around', paddingVertical: space.xl},
  place: {width: sizes.target},
  control: {backgroundColor: dark.inverse},
  viewfinder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  problem: {
    margin: space.xl,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: dark.inverse,
  },
  shutterRing: {
    padding: space.xs,
    borderWidth: space.xs,
    borderColor: dark.onPrimary,
    borderRadius: radius.round,
  },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    borderRadius: radius.round,
    backgroundColor: dark.onPrimary,
  },
});
