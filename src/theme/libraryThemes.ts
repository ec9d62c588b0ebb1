import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
// Paper's Babel plugin has no mapping for MD3DarkTheme, which would import the whole library.
import {
  configureFonts,
  DefaultTheme as DefaultPaperTheme,
} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';
import type {Theme} from './theme';
import {fonts} from './tokens';

export const createPaperTheme = ({isDark, colors, tones}: Theme): MD3Theme => ({
  ...DefaultPaperTheme,
  dark: isDark,
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: '400'},
  }),
  colors: {
    ...DefaultPaperTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: tones.primary.background,
    onPrimaryContainer: tones.primary.text,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: tones.neutral.background,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: tones.error.text,
    backdrop: colors.backdrop,
  },
});

export const createNavigationTheme = ({
  isDark,
  colors,
  tones,
}: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: tones.error.text,
  },
});
