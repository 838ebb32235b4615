import {ScrollView, StyleSheet, View} from 'react-native';

// A browser moves the focused field clear of its keyboard by itself.

export const Root = ({children}) => children;

export const KeyboardAvoider = ({style, ...props}) => (
  <View style={[styles.fill, style]} {...props} />
);

export const FormScroll = ({footerHeight, ...props}) => (
  <ScrollView keyboardShouldPersistTaps="handled" {...props} />
);

const styles = StyleSheet.create({fill: {flex: 1}});
