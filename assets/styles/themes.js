// The light and dark themes. Each is a react-native-paper theme that also holds
// the palette's roles, and React Navigation's theme under `navigation`.
import {Platform} from 'react-native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK, LIGHT} from './palette';

/** The smallest side of anything that can be tapped, in points. */
export const TOUCH_SIZE = 44;
export const CARD_RADIUS = 12;
export const GUTTER = 16;
/** Forms, cards and sheets stop growing here, in landscape and on tablets. */
export const CONTENT_WIDTH = 560;

// Lato has no Hangul or kana; those fall back to the system font.
const fontFamily = Platform.select({
  web: 'Lato, system-ui, sans-serif',
  default: 'Lato',
});
const regular = {fontFamily, fontWeight: '400'};
const bold = {fontFamily, fontWeight: '700'};
const type = (face, fontSize, lineHeight) => ({
  ...face,
  fontSize,
  lineHeight,
  letterSpacing: 0,
});

const fonts = {
  ...MD3LightTheme.fonts,
  default: {...regular, letterSpacing: 0},
  headlineSmall: type(bold, 24, 30),
  titleLarge: type(bold, 20, 26),
  titleMedium: type(bold, 18, 24),
  titleSmall: type(bold, 16, 22),
  bodyLarge: type(regular, 16, 22),
  bodyMedium: type(regular, 14, 20),
  bodySmall: type(regular, 12, 16),
  labelLarge: type(bold, 14, 20),
  labelMedium: type(bold, 12, 16),
  labelSmall: type(regular, 12, 16),
};

const createTheme = (base, palette) => ({
  ...base,
  fonts,
  colors: {
    ...base.colors,
    ...palette,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: palette.accentTint,
    onPrimaryContainer: palette.accent,
    secondaryContainer: palette.accentTint,
    onSecondaryContainer: palette.accent,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.input,
    onSurfaceVariant: palette.secondaryText,
    outline: palette.inputBorder,
    outlineVariant: palette.divider,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.sheet,
      level3: palette.sheet,
      level4: palette.sheet,
      level5: palette.sheet,
    },
  },
  navigation: {
    dark: base.dark,
    fonts: {regular, medium: bold, bold, heavy: bold},
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
  },
});

export const lightTheme = createTheme(MD3LightTheme, LIGHT);
export const darkTheme = createTheme(MD3DarkTheme, DARK);
