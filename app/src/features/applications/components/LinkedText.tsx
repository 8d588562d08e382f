import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '@/shared/components';
import { showError } from '@/shared/services';
import { splitAtLinks } from '../services/splitAtLinks';

function follow(url: string): void {
  // In a browser this opens a new tab, where expo-linking would leave the app.
  Linking.openURL(url).catch(() => showError("Couldn't open this link"));
}

/** What a person wrote, with its web addresses ready to open, such as the link to a reel. */
export function LinkedText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable whole={text}>
      {splitAtLinks(text).map(({ text: part, url }, index) =>
        url ? (
          <Text key={index} role="link" color="brand" style={styles.link} onPress={() => follow(url)}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
