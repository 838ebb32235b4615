import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

// Room under the focused field for its error and a button.
const FIELD_CLEARANCE = 96;
// With a footer the button is there, so only the error needs room.
const ERROR_CLEARANCE = 32;

export const createRoot = (CameraHost) =>
  function Root({children}) {
    return (
      <GestureHandlerRootView style={styles.fill}>
        <StatusBar barStyle="light-content" />
        <KeyboardProvider>
          {children}
          <CameraHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    );
  };

// Without automaticOffset, which would measure a screen during its transition.
export const KeyboardAvoider = ({style, ...props}) => (
  <KeyboardAvoidingView
    behavior="padding"
    style={[styles.fill, style]}
    {...props}
  />
);

export const FormScroll = ({footerHeight = 0, ...props}) => (
  <KeyboardAwareScrollView
    bottomOffset={Math.max(FIELD_CLEARANCE, footerHeight + ERROR_CLEARANCE)}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

const styles = StyleSheet.create({fill: {flex: 1}});
