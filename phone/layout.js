import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

// Room under the focused field for its error and the screen's main button.
const FIELD_CLEARANCE = 120;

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

export const KeyboardAvoider = ({style, ...props}) => (
  <KeyboardAvoidingView
    behavior="padding"
    automaticOffset
    style={[styles.fill, style]}
    {...props}
  />
);

export const FormScroll = (props) => (
  <KeyboardAwareScrollView
    bottomOffset={FIELD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

const styles = StyleSheet.create({fill: {flex: 1}});
