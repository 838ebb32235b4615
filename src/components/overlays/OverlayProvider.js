import uniqueId from 'lodash/uniqueId.js';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OverlayContext} from '../../hooks/useOverlays.js';
import {DoubleTapGuardProvider} from './DoubleTapGuard.js';
import {WindowInsetsContext} from './Layer.js';
import Question from './Question.js';
import Toast from './Toast.js';

const TOAST_MS = 4_000;
const LONG_TOAST_MS = 10_000;

const ShownContext = createContext(null);

/**
 * Draws the toast and the question. Each open sheet has a host, and the newest
 * one draws, because nothing outside a phone's modal can appear above it.
 */
export function OverlayHost({atTop}) {
  const id = useId();
  const {hosts, setHosts, note, setNote, question} = useContext(ShownContext);

  useEffect(() => {
    setHosts((ids) => [...ids, id]);
    return () => setHosts((ids) => ids.filter((other) => other !== id));
  }, [id, setHosts]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {note && (
        <Toast
          key={note.id}
          {...note}
          atTop={atTop}
          onDone={() => setNote(null)}
        />
      )}
      {question && <Question {...question} />}
    </>
  );
}

export default function OverlayProvider({children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [hosts, setHosts] = useState([]);
  const [note, setNote] = useState(null);
  const [question, setQuestion] = useState(null);

  useEffect(() => {
    if (!note) return undefined;
    const lasts = note.action || note.failed ? LONG_TOAST_MS : TOAST_MS;
    const timer = setTimeout(() => setNote(null), lasts);
    return () => clearTimeout(timer);
  }, [note]);

  const overlays = useMemo(() => {
    const toast = (message, {onUndo, action, failed} = {}) =>
      setNote({
        id: uniqueId(),
        message,
        failed,
        action: onUndo ? {title: t('common.undo'), onPress: onUndo} : action,
      });
    toast.error = (error) => {
      // A fault in the app has no code, and a message meant for developers.
      const isFault = error instanceof Error && !error.code;
      if (isFault) console.error(error);
      toast((!isFault && error.message) || t('common.errors.unknown'), {
        failed: true,
      });
    };
    let resolveOpenQuestion = null;
    function answerQuestion(isConfirmed) {
      setQuestion(null);
      resolveOpenQuestion?.(isConfirmed);
      resolveOpenQuestion = null;
    }
    function confirm(options) {
      // A question that is replaced counts as declined, so its caller isn't left waiting.
      answerQuestion(false);
      return new Promise((resolve) => {
        resolveOpenQuestion = resolve;
        setQuestion({...options, onAnswer: answerQuestion});
      });
    }
    function clear() {
      setNote(null);
      answerQuestion(false);
    }
    return {toast, confirm, clear};
  }, [t]);

  return (
    <WindowInsetsContext value={insets}>
      <OverlayContext value={overlays}>
        <ShownContext value={{hosts, setHosts, note, setNote, question}}>
          <DoubleTapGuardProvider>{children}</DoubleTapGuardProvider>
        </ShownContext>
      </OverlayContext>
    </WindowInsetsContext>
  );
}
