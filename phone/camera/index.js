import {createRef, useImperativeHandle, useState} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {requireCamera} from '../permissions.js';
import CameraScreen from './CameraScreen.js';

// The camera may open from a sheet, and iOS shows no second Modal beside one.
const Cover = ({onClose, children}) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      hardwareAccelerated
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );

/** `takePhoto` opens the camera screen in CameraHost, which Root mounts. */
export function createCamera() {
  const host = createRef();

  function CameraHost() {
    const [caller, setCaller] = useState(null);
    useImperativeHandle(host, () => ({
      open: () =>
        caller ? null : new Promise((resolve) => setCaller({resolve})),
    }));
    if (!caller) return null;

    function finish(photo) {
      setCaller(null);
      caller.resolve(photo);
    }
    const close = () => finish(null);

    return (
      <Cover onClose={close}>
        <CameraScreen onPhoto={finish} onClose={close} />
      </Cover>
    );
  }

  async function takePhoto() {
    await requireCamera();
    Keyboard.dismiss();
    return host.current.open();
  }

  return {CameraHost, takePhoto};
}
