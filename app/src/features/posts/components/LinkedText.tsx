import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { openLink, splitAtLinks } from '../services/links';

interface LinkedTextProps extends TextProps {
  text: string;
}

/** A person's words, whose web addresses open and whose #tags lead to Search. */
export function LinkedText({ text, ...look }: LinkedTextProps): ReactElement {
  const color = look.color === 'onBrand' ? 'onBrand' : 'brand';
  return (
    <Text variant="small" whole={text} {...look}>
      {splitAtLinks(text).map(({ kind, text: words }, index) =>
        kind === 'plain' ? (
          words
        ) : (
          <Text
            key={index}
            role="link"
            weight="semibold"
            color={color}
            style={kind === 'address' && styles.address}
            onPress={() => (kind === 'tag' ? openScreen('Search', { q: words }) : openLink(words))}
          >
            {words}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ address: { textDecorationLine: 'underline' } });
