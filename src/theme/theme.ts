import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tones,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Tones;
  shadows: {card: string; floating: string};
}

const createTheme = (isDark: boolean, colors: Colors, tones: Tones): Theme => ({
  isDark,
  colors,
  tones,
  shadows: {
    card: `0 2px 6px ${colors.shadow}`,
    floating: `0 6px 18px ${colors.strongShadow}`,
  },
});

export const lightTheme = createTheme(false, lightColors, lightTones);
export const darkTheme = createTheme(true, darkColors, darkTones);
