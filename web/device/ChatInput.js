import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {TextInput} from 'react-native';

// Safari reports the Enter that ends a composition only by this key code.
const IME_KEY_CODE = 229;

// An input method editor, such as for Japanese, uses Enter to confirm a word.
const isComposing = ({nativeEvent}) =>
  nativeEvent.isComposing || nativeEvent.keyCode === IME_KEY_CODE;

// An on-screen keyboard has no Shift+Enter, so its Enter must insert a newline.
const isTouchScreen = () => matchMedia('(pointer: coarse)').matches;

/** A textarea that resizes to its text. Enter submits, and Shift+Enter inserts a newline. */
export function ChatInput({ref, onSubmitEditing, ...props}) {
  const textareaRef = useRef(null);
  useImperativeHandle(ref, () => textareaRef.current);

  function resizeToContent() {
    const textarea = textareaRef.current;
    // onLayout is asynchronous, so it can fire after unmounting.
    if (!textarea) return;
    // scrollHeight is never less than the current height, so reset that first.
    textarea.style.height = 'auto';
    textarea.style.height = `${textarea.scrollHeight}px`;
  }
  useLayoutEffect(resizeToContent, [props.value]);

  function submitOnEnter(event) {
    const isPlainEnter = event.key === 'Enter' && !event.shiftKey;
    if (!isPlainEnter || isComposing(event) || isTouchScreen()) return;
    event.preventDefault();
    onSubmitEditing();
  }

  return (
    <TextInput
      {...props}
      ref={textareaRef}
      multiline
      rows={1}
      onKeyPress={submitOnEnter}
      onLayout={resizeToContent}
    />
  );
}
