import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

export const GUTTER = 16;
export const GAP = 12;
export const RADIUS = 12;
export const LARGE_RADIUS = 16;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
/** Headlines start large, and above this scale their words no longer fit a narrow screen. */
export const MAX_HEADLINE_FONT_SCALE = 1.4;

/** Each weight is its own file. Select it by family: `fontWeight` makes Android synthesise bold. */
export const FONT_FAMILY = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

const LIGHT_PALETTE = {
  brand: '#0073B0',
  onBrand: '#FFFFFF',
  onBrandVariant: '#E6F3FF',
  brandOutline: 'rgba(255, 255, 255, 0.3)',
  pipAccent: '#FFC857',
  chartLine: '#0088CE',
  primary: '#006BA5',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E4FF',
  onPrimaryContainer: '#001955',
  background: '#F3F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#E6EDF5',
  raisedSurface: '#FFFFFF',
  onSurface: '#14202B',
  onSurfaceVariant: '#4F5F6E',
  outline: '#73828F',
  outlineVariant: '#D5DEE8',
  success: '#17703A',
  successContainer: '#DCF4E3',
  warning: '#8A5200',
  warningContainer: '#FFEBC7',
  error: '#B3261E',
  errorContainer: '#F9DEDC',
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  brand: '#0A3D5E',
  onBrand: '#FFFFFF',
  onBrandVariant: '#BFDDF2',
  brandOutline: 'rgba(255, 255, 255, 0.26)',
  pipAccent: '#FFC857',
  chartLine: '#5DB8F5',
  primary: '#8ECDFF',
  onPrimary: '#00344F',
  primaryContainer: '#124A6E',
  onPrimaryContainer: '#D6E4FF',
  background: '#0D141B',
  surface: '#17212B',
  surfaceVariant: '#22303D',
  raisedSurface: '#22303D',
  onSurface: '#E4ECF4',
  onSurfaceVariant: '#A3B3C2',
  outline: '#7C8C9B',
  outlineVariant: '#2C3B49',
  success: '#7FDB9C',
  successContainer: '#12381F',
  warning: '#FFC857',
  warningContainer: '#42300A',
  error: '#F2B8B5',
  errorContainer: '#5A1A16',
};

export type AppTheme = MD3Theme & { colors: Palette };

type FontVariant = MD3Theme['fonts']['bodyLarge'];

function createFont(
  weight: keyof typeof FONT_FAMILY,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): FontVariant {
  return {
    fontFamily: FONT_FAMILY[weight],
    fontWeight: '400',
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

const fonts: MD3Theme['fonts'] = {
  ...configureFonts({ config: { fontFamily: FONT_FAMILY.regular } }),
  displayMedium: createFont('bold', 48, 60),
  headlineLarge: createFont('bold', 32, 40),
  headlineMedium: createFont('bold', 26, 34),
  headlineSmall: createFont('bold', 22, 30),
  titleLarge: createFont('semiBold', 22, 30),
  titleMedium: createFont('bold', 16, 22),
  titleSmall: createFont('bold', 14, 20),
  labelLarge: createFont('bold', 14, 20),
  labelMedium: createFont('bold', 12, 16),
  labelSmall: createFont('semiBold', 11, 16),
  bodyLarge: createFont('regular', 16, 22),
  bodyMedium: createFont('regular', 14, 20),
  bodySmall: createFont('regular', 13, 18),
};

function createTheme(palette: Palette, inversePalette: Palette): AppTheme {
  return {
    // `MD3LightTheme` and `MD3DarkTheme` would make Paper's Babel plugin bundle the whole library.
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    fonts,
    colors: {
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.warning,
      onTertiary: palette.surface,
      tertiaryContainer: palette.warningContainer,
      onTertiaryContainer: palette.warning,
      onError: palette.surface,
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceDisabled: `${palette.onSurface}1F`,
      onSurfaceDisabled: `${palette.onSurface}61`,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: 'rgba(3, 8, 13, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.raisedSurface,
        level3: palette.raisedSurface,
        level4: palette.raisedSurface,
        level5: palette.raisedSurface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createTheme(DARK_PALETTE, LIGHT_PALETTE);

/** Each tone has a text colour of the same name, and a fill named `<tone>Container`. */
export type Tone = 'primary' | 'success' | 'warning' | 'error';
