// Restyle's index is slow to load, so the app imports only the files that it uses.
import { ThemeContext } from '@shopify/restyle/dist/context';
import { useContext } from 'react';
import type { Theme } from './theme';

export const useTheme = (): Theme => useContext(ThemeContext) as Theme;

const sheets = new WeakMap<object, Map<Theme, unknown>>();

/** Builds a style sheet once per theme, however many components ask for it. */
export function useStyles<Sheet>(build: (theme: Theme) => Sheet): Sheet {
  const theme = useTheme();
  const byTheme = sheets.get(build) ?? new Map<Theme, unknown>();
  if (!byTheme.has(theme)) {
    sheets.set(build, byTheme.set(theme, build(theme)));
  }
  return byTheme.get(theme) as Sheet;
}

export const useColors = (): Theme['colors'] => useTheme().colors;
