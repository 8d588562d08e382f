import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../routes';
import { openLink, splitAtLinks } from '../../services';
import { Text, type TextProps } from './Text';

interface LinkedTextProps extends TextProps {
  text: string;
  /** Its #tags lead to Search. */
  withTags?: boolean;
}

/** A person's words, whose web addresses open. */
export function LinkedText({ text, withTags, ...look }: LinkedTextProps): ReactElement {
  const color = look.color === 'onBrand' ? 'onBrand' : 'brand';
  return (
    <Text whole={text} {...look}>
      {splitAtLinks(text).map((part, index) =>
        part.kind === 'plain' || (part.kind === 'tag' && !withTags) ? (
          part.text
        ) : (
          <Text
            key={index}
            role="link"
            weight="semibold"
            color={color}
            style={part.kind === 'address' && styles.address}
            onPress={() =>
              part.kind === 'address' ? openLink(part.url) : openScreen('Search', { q: part.text })
            }
          >
            {part.text}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ address: { textDecorationLine: 'underline' } });
