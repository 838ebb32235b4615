import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** In place of a step that was opened by its address, with no sign-in under way. */
export default function BackToWelcome() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.popTo('Welcome'), [navigation]));
  return null;
}
