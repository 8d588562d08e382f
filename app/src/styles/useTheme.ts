import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet on its first use in each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
