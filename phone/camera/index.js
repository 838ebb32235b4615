import {createRef, useImperativeHandle, useState} from 'react';
import {Keyboard} from 'react-native';
import {Modal} from '../Modal.js';
import {requireCamera} from '../permissions.js';
import CameraScreen from './CameraScreen.js';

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
      <Modal isTopmost onRequestClose={close}>
        <CameraScreen onPhoto={finish} onClose={close} />
      </Modal>
    );
  }

  async function takePhoto() {
    await requireCamera();
    Keyboard.dismiss();
    return host.current.open();
  }

  return {CameraHost, takePhoto};
}
