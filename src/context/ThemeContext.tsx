import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from '../theme/libraryThemes';
import {darkTheme, lightTheme, type Theme} from '../theme/theme';
import {useDevice} from './DeviceContext';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface ThemePreferenceState {
  preference: ThemePreference;
  savePreference(preference: ThemePreference): void;
}

const STORAGE_KEY = 'theme';

const ThemeContext = createContext(lightTheme);
const ThemePreferenceContext = createContext<ThemePreferenceState>({
  preference: 'system',
  savePreference: () => undefined,
});

export const ThemeProvider = ({children}: PropsWithChildren): ReactNode => {
  const {keyValueStorage} = useDevice();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    keyValueStorage
      .getItem(STORAGE_KEY)
      .then(stored =>
        setPreference(
          THEME_PREFERENCES.find(value => value === stored) ?? 'system',
        ),
      );
  }, [keyValueStorage]);

  const savePreference = (value: ThemePreference): void => {
    setPreference(value);
    keyValueStorage.setItem(STORAGE_KEY, value);
  };

  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemePreferenceContext value={{preference, savePreference}}>
      <ThemeContext value={theme}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ThemeContext>
    </ThemePreferenceContext>
  );
};

export const useTheme = (): Theme => use(ThemeContext);

export const useThemePreference = (): ThemePreferenceState =>
  use(ThemePreferenceContext);

export const useStyles = <Styles,>(
  createStyles: (theme: Theme) => Styles,
): Styles => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
