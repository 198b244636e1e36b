import createTheme from '@shopify/restyle/dist/createTheme';
import { darkColors, lightColors } from './palette';
import { borderRadii, spacing } from './spacing';

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

const darkTheme = createTheme({
  colors: darkColors,
  spacing,
  borderRadii,
  textVariants: {
    defaults: {
      fontFamily: fonts.regular,
      fontSize: 16,
      lineHeight: 22,
      color: 'text',
    },
    display: {
      fontFamily: fonts.semiBold,
      fontSize: 30,
      lineHeight: 36,
      letterSpacing: -0.6,
    },
    title: {
      fontFamily: fonts.semiBold,
      fontSize: 25,
      lineHeight: 31,
      letterSpacing: -0.4,
    },
    heading: {
      fontFamily: fonts.semiBold,
      fontSize: 20,
      lineHeight: 26,
      letterSpacing: -0.2,
    },
    strong: { fontFamily: fonts.semiBold },
    label: { fontFamily: fonts.medium },
    body: {},
    small: { fontSize: 14, lineHeight: 20 },
    smallLabel: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
    note: { fontSize: 14, lineHeight: 20, color: 'muted' },
    caption: {
      fontFamily: fonts.medium,
      fontSize: 12,
      lineHeight: 16,
      color: 'muted',
    },
  },
});

export type Theme = typeof darkTheme;
export type ThemeName = 'dark' | 'light';

export const themes: Record<ThemeName, Theme> = {
  dark: darkTheme,
  light: { ...darkTheme, colors: lightColors },
};
