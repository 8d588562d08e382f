import { StyleSheet } from 'react-native';

/** Builds one style sheet for each key, such as a size, on its first use. A browser is far slower with inline styles. */
export function sheetsBy<Key, Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (key: Key) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (key: Key) => Styles {
  const sheets = new Map<Key, Styles>();
  return (key) => {
    const sheet = sheets.get(key) ?? StyleSheet.create(build(key));
    sheets.set(key, sheet);
    return sheet;
  };
}
