import {useWindowDimensions} from 'react-native';
import {sizes} from '../assets/styles/index.js';

/** Whether there is room for the side rail: tablets and desktop browsers. */
export const useWide = () => useWindowDimensions().width >= sizes.wide;
