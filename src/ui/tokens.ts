import { Platform, type TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F5F2EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EAE5DC',
  separator: '#EEEAE3',
  border: '#E2DDD3',
  textPrimary: '#1D1B18',
  textSecondary: '#4B4740',
  textTertiary: '#6B665E',
  primary: '#1D1B18',
  onPrimary: '#FFFFFF',
  /** For fills only: its contrast is too low for text. */
  accent: '#E39A1E',
  onAccent: '#1D1B18',
  backdrop: '#00000073',
  paper: '#FFFFFF',
  paperLine: '#E6E0D5',
  product: '#2F5BB7',
  productTint: '#E9EFFA',
  document: '#0B7285',
  documentTint: '#E4F2F4',
  contract: '#7340B0',
  contractTint: '#F2ECF9',
  danger: '#B3291F',
  dangerTint: '#FCEAE7',
  warning: '#854400',
  warningTint: '#FFF0D6',
  success: '#26734A',
  successTint: '#E5F2EA',
  neutral: '#4B4740',
  neutralTint: '#EAE5DC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A text colour that has a matching `…Tint` background. */
export type Tone =
  'product' | 'document' | 'contract' | 'danger' | 'warning' | 'success' | 'neutral';

export const DARK_COLORS: Colors = {
  background: '#0F0E0D',
  surface: '#201E1C',
  surfaceMuted: '#2D2A27',
  separator: '#2D2A27',
  border: '#3B3834',
  textPrimary: '#F3F0EA',
  textSecondary: '#CAC5BB',
  textTertiary: '#A5A097',
  primary: '#F3F0EA',
  onPrimary: '#1D1B18',
  accent: '#E39A1E',
  onAccent: '#1D1B18',
  backdrop: '#000000A6',
  paper: '#383430',
  paperLine: '#5A554D',
  product: '#8DB0F7',
  productTint: '#202C44',
  document: '#58C3D6',
  documentTint: '#153237',
  contract: '#C39AF5',
  contractTint: '#33273F',
  danger: '#F58D81',
  dangerTint: '#43211D',
  warning: '#F4B15E',
  warningTint: '#42321A',
  success: '#6BD39A',
  successTint: '#1B3829',
  neutral: '#CAC5BB',
  neutralTint: '#2D2A27',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 8, tile: 12, card: 16, sheet: 28, full: 999 };
export const MIN_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;
export const MAX_CONTENT_WIDTH = 640;

/** How far the system's text size may enlarge labels in bars, which cannot reflow. */
export const MAX_BAR_FONT_SCALE = 1.2;

export const FONTS = {
  regular: 'InstrumentSans_400Regular',
  medium: 'InstrumentSans_500Medium',
  semiBold: 'InstrumentSans_600SemiBold',
};

export const TYPOGRAPHY = {
  pageTitle: { fontFamily: FONTS.semiBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  hero: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  header: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  subhead: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
