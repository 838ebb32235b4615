import {useEffect, useState} from 'react';
import {Animated, Easing, Modal as WebModal} from 'react-native';
import {space} from '../../src/assets/styles/index.js';
import {useReducedMotion} from '../../src/hooks/useReducedMotion.js';

export const Modal = ({isTopmost, ...props}) => (
  <WebModal transparent {...props} />
);

export function SlideIn({style, ...props}) {
  const isReducedMotion = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isReducedMotion ? 0 : space.xl),
  );
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [translateY]);
  return (
    <Animated.View {...props} style={[style, {transform: [{translateY}]}]} />
  );
}
