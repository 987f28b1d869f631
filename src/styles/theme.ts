import type {TextStyle} from 'react-native';

export const colors = {
  page: '#000009',
  tile: '#0F0F13',
  sheet: '#16161C',
  overlay: '#202027',
  scrim: 'rgba(0, 0, 9, 0.78)',
  glass: 'rgba(255, 255, 255, 0.08)',
  glassBorder: 'rgba(255, 255, 255, 0.1)',
  selected: 'rgba(255, 255, 255, 0.24)',
  selectedBorder: 'rgba(255, 255, 255, 0.4)',
  accentStart: '#AA4EFF',
  accentEnd: '#FF5E87',
  text: '#FFFFFF',
  secondary: 'rgba(255, 255, 255, 0.68)',
  error: '#FF5E87',
  success: '#4FD8AF',
  warning: '#FFB547',
  info: '#4DCFFF',
};

export type StatusTone = 'error' | 'success' | 'warning' | 'info';
export type TextTone = StatusTone | 'text' | 'secondary' | 'page';

/** Returns a translucent fill on which text of the same tone stays readable. */
export function getToneFill(tone: StatusTone): string {
  return `${colors[tone]}22`;
}

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48};

export const radii = {sm: 6, md: 12, lg: 20, xl: 28, pill: 999};

export const sizes = {
  touchTarget: 44,
  control: 52,
  icon: 20,
  smallIcon: 16,
  tabBar: 70,
  maxContentWidth: 760,
  maxOverlayWidth: 520,
};

export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36},
  title: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  control: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  large: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;
