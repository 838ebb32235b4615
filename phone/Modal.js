import {createContext, useContext, useEffect, useState} from 'react';
import {Keyboard, Modal as NativeModal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {createTurns} from '../src/services/turns.js';
import {waitForModalDismissal} from './modalDismissal.js';

/** The presentation queue of the nearest view controller: the root's or a modal's. */
const QueueContext = createContext(createTurns());

/** An iOS view controller presents one modal at a time, so siblings queue. */
function QueuedModal({onRequestClose, children}) {
  const serialize = useContext(QueueContext);
  const [childQueue] = useState(createTurns);
  const [isPresented, setPresented] = useState(false);

  useEffect(() => {
    let onUnmount;
    const unmounted = new Promise((resolve) => (onUnmount = resolve));
    const presentUntilUnmounted = serialize(async () => {
      setPresented(true);
      await unmounted;
      await waitForModalDismissal();
    });
    presentUntilUnmounted();
    return onUnmount;
  }, [serialize]);

  if (!isPresented) return null;
  return (
    <NativeModal
      transparent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <QueueContext value={childQueue}>{children}</QueueContext>
    </NativeModal>
  );
}

/** Not a view controller, so it can open or close together with the modal beneath it. */
function WindowOverlay({children}) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

const IosModal = ({isTopmost, ...props}) =>
  isTopmost ? <WindowOverlay {...props} /> : <QueuedModal {...props} />;

const AndroidModal = ({onRequestClose, children}) => (
  <NativeModal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    hardwareAccelerated
    onRequestClose={onRequestClose}
  >
    {children}
  </NativeModal>
);

export const Modal = Platform.select({ios: IosModal, android: AndroidModal});
