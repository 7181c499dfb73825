import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { input: 8, card: 12, featured: 16, sheet: 24, round: 999 };
export const SIZE = { touchTarget: 44, button: 48, input: 54, fab: 56, clockButton: 128, clockRing: 152 };
export const MOTION_DURATION_MS = 150;

// iOS offers up to 357%, at which a form's header and footer would leave no room for its fields.
export const MAX_FONT_SCALE = 2;
// For text in a header or a footer, which takes its height from the scrolling content.
export const MAX_PINNED_FONT_SCALE = 1.5;

export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

// Each weight is its own family. With any other fontWeight, Android falls back to the system font.
function createFont(fontFamily) {
  return { fontFamily, fontWeight: 'normal' };
}

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return { ...createFont(fontFamily), fontSize, lineHeight, letterSpacing: 0 };
}

export const TYPOGRAPHY = {
  display: createTextStyle(FONT_FAMILY.bold, 32, 38),
  keyNumber: createTextStyle(FONT_FAMILY.bold, 24, 30),
  featured: createTextStyle(FONT_FAMILY.bold, 22, 28),
  screenTitle: createTextStyle(FONT_FAMILY.bold, 20, 26),
  cardTitle: createTextStyle(FONT_FAMILY.bold, 16, 22),
  bodyLargeStrong: createTextStyle(FONT_FAMILY.semiBold, 16, 22),
  bodyLarge: createTextStyle(FONT_FAMILY.regular, 16, 22),
  bodyStrong: createTextStyle(FONT_FAMILY.semiBold, 14, 20),
  body: createTextStyle(FONT_FAMILY.regular, 14, 20),
  captionStrong: createTextStyle(FONT_FAMILY.semiBold, 12, 16),
  caption: createTextStyle(FONT_FAMILY.regular, 12, 16),
};

const GRADIENTS = {
  clockIn: ['#1976D2', '#0D47A1'],
  clockOut: ['#D03F0F', '#9A2A08'],
};

const LIGHT_PALETTE = {
  background: '#F4F6FA',
  card: '#FFFFFF',
  text: '#1A1A1A',
  secondaryText: '#5F6368',
  divider: '#E3E7ED',
  outline: '#80868B',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  clockProgress: '#D03F0F',
  tones: {
    info: { text: '#0D47A1', fill: '#E3F2FD' },
    active: { text: '#5B21B6', fill: '#EFE8FD' },
    success: { text: '#1B5E20', fill: '#E3F4E4' },
    warning: { text: '#8A4100', fill: '#FFF0D9' },
    danger: { text: '#B71C1C', fill: '#FFE7EA' },
    neutral: { text: '#4A4F55', fill: '#ECEFF3' },
  },
};

const DARK_PALETTE = {
  background: '#121212',
  card: '#1F2226',
  text: '#E8E8E8',
  secondaryText: '#B4B9C0',
  divider: '#33383E',
  outline: '#8E8E8E',
  primary: '#90CAF9',
  onPrimary: '#0A3577',
  clockProgress: '#FF8A65',
  tones: {
    info: { text: '#BBDEFB', fill: '#14375F' },
    active: { text: '#DCCBFF', fill: '#38256B' },
    success: { text: '#B5E3B8', fill: '#1A3D1F' },
    warning: { text: '#FFD699', fill: '#4A2F08' },
    danger: { text: '#FFC2C7', fill: '#571C1F' },
    neutral: { text: '#CDD1D6', fill: '#30353A' },
  },
};

/** Values for the `boxShadow` style. */
export const SHADOW = {
  card: '0 1px 2px rgba(0, 0, 0, 0.08)',
  featured: '0 3px 10px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.24)',
};

function createPaperFonts(baseFonts) {
  const entries = Object.entries(baseFonts).map(([variant, font]) => {
    const fontFamily = font.fontWeight === '400' ? FONT_FAMILY.regular : FONT_FAMILY.semiBold;
    return [variant, { ...font, ...createFont(fontFamily), letterSpacing: 0 }];
  });
  return Object.fromEntries(entries);
}

// Both themes extend Paper's light one, because importing MD3DarkTheme bundles every Paper component.
function createTheme({ navigationTheme, palette, inversePalette }) {
  const { tones } = palette;
  const colors = {
    ...PaperTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: tones.info.fill,
    onPrimaryContainer: tones.info.text,
    secondaryContainer: tones.info.fill,
    onSecondaryContainer: tones.info.text,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: tones.neutral.fill,
    onSurfaceVariant: palette.secondaryText,
    surfaceDisabled: tones.neutral.fill,
    onSurfaceDisabled: palette.outline,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
    outline: palette.outline,
    outlineVariant: palette.divider,
    error: tones.danger.text,
    onError: palette.card,
    errorContainer: tones.danger.fill,
    onErrorContainer: tones.danger.text,
    inverseSurface: inversePalette.tones.neutral.fill,
    inverseOnSurface: inversePalette.text,
    inversePrimary: inversePalette.primary,
    backdrop: 'rgba(0, 0, 0, 0.55)',
    ripple: 'rgba(128, 134, 139, 0.28)',
    badge: '#C62828',
    onBadge: '#FFFFFF',
    onGradient: '#FFFFFF',
    clockProgress: palette.clockProgress,
  };

  return {
    ...PaperTheme,
    dark: navigationTheme.dark,
    colors,
    tones,
    gradients: GRADIENTS,
    fonts: createPaperFonts(PaperTheme.fonts),
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.badge,
      },
      fonts: {
        regular: createFont(FONT_FAMILY.regular),
        medium: createFont(FONT_FAMILY.medium),
        bold: createFont(FONT_FAMILY.semiBold),
        heavy: createFont(FONT_FAMILY.bold),
      },
    },
  };
}

export const LIGHT_THEME = createTheme({
  navigationTheme: DefaultTheme,
  palette: LIGHT_PALETTE,
  inversePalette: DARK_PALETTE,
});

export const DARK_THEME = createTheme({
  navigationTheme: DarkTheme,
  palette: DARK_PALETTE,
  inversePalette: LIGHT_PALETTE,
});

/**
 * @typedef {'info' | 'active' | 'success' | 'warning' | 'danger' | 'neutral'} Tone
 * @typedef {'default' | 'secondary' | 'primary' | Tone} ForegroundTone
 */

/** Returns the text or icon colour of a {@link ForegroundTone}. */
export function getForegroundColor(theme, tone) {
  switch (tone) {
    case 'default':
      return theme.colors.onSurface;
    case 'secondary':
      return theme.colors.onSurfaceVariant;
    case 'primary':
      return theme.colors.primary;
    default:
      return theme.tones[tone].text;
  }
}
