import {useCallback, useEffect, useState} from 'react';
import {useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';
import {addLocalFile} from '../localFiles.js';
import {foreground} from '../presence.js';

/** The camera's state and controls. `viewfinder` is the props of its <Camera>. */
export function usePhotoCamera(onPhoto) {
  const lenses = [useCameraDevice('back'), useCameraDevice('front')].filter(
    Boolean,
  );
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  const [flips, setFlips] = useState(0);
  const [isFlashOn, setFlashOn] = useState(false);
  const [isActive, setActive] = useState(true);
  // 'starting' | 'ready' | 'taking' | 'failed' (one photo) | 'stopped' (the camera)
  const [status, setStatus] = useState('starting');
  const onStarted = useCallback(() => setStatus('ready'), []);
  const onError = useCallback(() => setStatus('stopped'), []);
  useEffect(() => foreground.subscribe(setActive), []);

  const device = lenses[flips % lenses.length];

  async function take() {
    setStatus('taking');
    try {
      const flashMode = isFlashOn && device.hasFlash ? 'on' : 'off';
      const {filePath} = await output.capturePhotoToFile({flashMode}, {});
      onPhoto(await addLocalFile(`file://${filePath}`, {type: 'image/jpeg'}));
    } catch {
      setStatus('failed');
    }
  }

  return {
    status: device ? status : 'unavailable',
    viewfinder: device && {
      device,
      outputs: [output],
      isActive,
      onStarted,
      onError,
    },
    isFlashOn,
    toggleFlash: device?.hasFlash ? () => setFlashOn(!isFlashOn) : null,
    flip: lenses.length > 1 ? () => setFlips(flips + 1) : null,
    take: ['ready', 'failed'].includes(status) ? take : null,
  };
}
