import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';

export const OverlayContext = createContext(null);

/** `await confirm({title, message, confirmTitle, cancelTitle, danger})` is a boolean. */
export const useConfirm = () => useContext(OverlayContext).confirm;

/** `toast(message, {onUndo, action: {title, onPress}})` and `toast.error(error)`. */
export const useToast = () => useContext(OverlayContext).toast;

/** Gives a function that asks whether unsaved changes may be thrown away. */
export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return (question) =>
    confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmTitle: t('common.leave.confirm'),
      cancelTitle: t('common.leave.cancel'),
      danger: true,
      ...question,
    });
}
