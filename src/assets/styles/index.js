import {createTheme, useTheme} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {dark, light, tones} from './colors.js';
import {radius, sizes, space, type, weights} from './sizes.js';

export {radius, sizes, space, tones, type, weights};

const themeFor = (mode) =>
  createTheme({
    mode,
    lightColors: light,
    darkColors: dark,
    radius,
    sizes,
    space,
    type,
    components: {
      Divider: (_, {colors}) => ({color: colors.line, width: 1}),
    },
  });

export const themes = {light: themeFor('light'), dark: themeFor('dark')};

export const useColors = () => useTheme().theme.colors;

/**
 * Turns `({colors, space, radius, sizes, type}) => styles` into a hook. Unlike
 * the library's own, it builds a sheet once a mode, not once for each list row.
 */
export function makeStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const {theme} = useTheme();
    sheets[theme.mode] ??= StyleSheet.create(describe(theme));
    return sheets[theme.mode];
  };
}
