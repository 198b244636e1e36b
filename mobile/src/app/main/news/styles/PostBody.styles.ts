import { StyleSheet, type TextStyle } from 'react-native';
import { fonts, type Theme } from '../../../../styles/theme';

/** Named as react-native-markdown-display names its elements. */
export function postBodyStyles({
  colors,
  spacing,
  textVariants,
}: Theme): Record<string, TextStyle> {
  const heading = { ...textVariants.heading, marginTop: spacing.s };
  const subheading = { ...heading, fontSize: 16, lineHeight: 22 };
  const panel = { backgroundColor: colors.input, borderColor: colors.border };
  const ruled = { borderColor: colors.border };
  return StyleSheet.create({
    body: { ...textVariants.defaults, color: colors.text, gap: spacing.m },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { flexShrink: 1 },
    heading1: heading,
    heading2: subheading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    strong: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    link: {
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.accent,
      textDecorationLine: 'underline',
    },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    blockquote: {
      ...panel,
      borderColor: colors.accent,
      marginLeft: 0,
      paddingHorizontal: spacing.m,
      paddingVertical: spacing.s,
    },
    code_inline: { ...panel, padding: 0 },
    code_block: panel,
    fence: panel,
    hr: { backgroundColor: colors.border },
    table: ruled,
    tr: ruled,
  });
}
