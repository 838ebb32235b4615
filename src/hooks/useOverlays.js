import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/** `await confirm({title, message, confirmTitle, cancelTitle, danger})` is a boolean. */
export const useConfirm = () => useContext(OverlayContext).confirm;

/** `toast(message, {onUndo, action: {title, onPress}})` and `toast.error(error)`. */
export const useToast = () => useContext(OverlayContext).toast;
