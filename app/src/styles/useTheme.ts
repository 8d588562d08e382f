import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
