export type Tone =
  'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export type Tones = Record<Tone, {background: string; text: string}>;

export const lightColors = {
  header: '#007B8E',
  onHeader: '#FFFFFF',
  headerInset: '#00606F',
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  /** For graphics only: its contrast is too low for text. */
  accent: '#119FB3',
  accentMuted: '#A8DDE4',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  text: '#12292E',
  secondaryText: '#566A70',
  divider: '#E2E8F0',
  outline: '#7C8F95',
  backdrop: 'rgba(6, 18, 21, 0.55)',
  shadow: 'rgba(18, 41, 46, 0.08)',
  strongShadow: 'rgba(18, 41, 46, 0.24)',
  /** QR codes and signatures are dark on white in both themes. */
  paper: '#FFFFFF',
  ink: '#12292E',
  /** Behind the camera preview and full-screen photos. */
  media: '#06090A',
  onMedia: '#FFFFFF',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  header: '#0B4650',
  headerInset: '#07323A',
  primary: '#66D9E8',
  onPrimary: '#00363F',
  accent: '#66D9E8',
  accentMuted: '#27636C',
  background: '#10181B',
  surface: '#1B262B',
  text: '#E9F1F3',
  secondaryText: '#9FB2B8',
  divider: '#2C3A40',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  strongShadow: 'rgba(0, 0, 0, 0.5)',
};

export const lightTones: Tones = {
  primary: {background: '#E3F4F6', text: '#00606F'},
  success: {background: '#E2F5E9', text: '#1B6B3A'},
  warning: {background: '#FFF1D9', text: '#8A5200'},
  error: {background: '#FDE8E6', text: '#B3261E'},
  info: {background: '#E7EEFD', text: '#2B55B8'},
  neutral: {background: '#ECF0F2', text: '#4D5C61'},
};

export const darkTones: Tones = {
  primary: {background: '#12393F', text: '#A5ECF5'},
  success: {background: '#173826', text: '#8FE0AA'},
  warning: {background: '#3F2E10', text: '#FFCB80'},
  error: {background: '#47201D', text: '#FFB4AB'},
  info: {background: '#1F2E52', text: '#B3C8FF'},
  neutral: {background: '#2A363B', text: '#BCC9CD'},
};
