import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { darkPalette, lightPalette } from './palettes';

export { lighten } from './lighten';
export { typeScale } from './typeScale';

export const GUTTER = 16;
export const SHEET_RADIUS = 24;
export const TOUCH_TARGET = 44;

const THEMES = {
  light: { isDark: false, colors: lightPalette },
  dark: { isDark: true, colors: darkPalette },
};

/** `<FixedTheme value="dark">` keeps a screen dark whatever the user chose. */
export const FixedTheme = createContext(null);

export function useTheme() {
  const fixed = useContext(FixedTheme);
  const chosen = useSelector(state => state.preferences.theme);
  const system = useColorScheme();
  return THEMES[fixed] ?? THEMES[chosen] ?? THEMES[system] ?? THEMES.light;
}
