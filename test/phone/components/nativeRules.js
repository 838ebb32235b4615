import {render} from '@testing-library/react-native';
import {Pressable, TextInput, View} from 'react-native';
import {findNativeViolations} from '../support/nativeRules.js';

const ELEMENTS_BY_VIOLATION = {
  'outside a Text': <View>{0}</View>,
  'unknown role': <View role="textbox" />,
  'is not a string': <View accessibilityHint={false} />,
  'is not a boolean': <Pressable aria-expanded="true" />,
  'CSS-only style whiteSpace': <View style={{whiteSpace: 'nowrap'}} />,
  'CSS-only style height': <View style={{height: '100vh'}} />,
  'hides a control': (
    <View accessible>
      <Pressable role="button" />
    </View>
  ),
  'no aria-label': <TextInput multiline />,
  'no enterKeyHint': <TextInput aria-label="Sets" />,
};

test.each(Object.entries(ELEMENTS_BY_VIOLATION))(
  'reports "%s"',
  (violation, element) => {
    render(element);
    expect(findNativeViolations()).toEqual([
      expect.stringContaining(violation),
    ]);
  },
);
