import { useTheme } from '@shopify/restyle';
import type { Theme } from './theme';

const sheets = new WeakMap<object, Map<Theme, unknown>>();

/** Builds a style sheet once per theme, however many components ask for it. */
export function useStyles<Sheet>(build: (theme: Theme) => Sheet): Sheet {
  const theme = useTheme<Theme>();
  const byTheme = sheets.get(build) ?? new Map<Theme, unknown>();
  if (!byTheme.has(theme)) {
    sheets.set(build, byTheme.set(theme, build(theme)));
  }
  return byTheme.get(theme) as Sheet;
}

export const useColors = (): Theme['colors'] => useTheme<Theme>().colors;
