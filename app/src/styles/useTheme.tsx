import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, type StyleSheet, type TextStyle } from 'react-native';
import { sheetsBy } from './sheetsBy';
import { darkTheme, lightTheme, type ColorName, type Theme } from './themes';

const CurrentTheme = createContext(lightTheme);

/** Listens to the system once, on behalf of every row and label. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  return <CurrentTheme value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>{children}</CurrentTheme>;
}

export function useTheme(): Theme {
  return use(CurrentTheme);
}

/** Builds a style sheet on its first use in each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheetFor = sheetsBy<Theme, Styles>(build);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** A text style for each of the theme's colours. */
export const useInk = makeStyles(
  ({ colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
