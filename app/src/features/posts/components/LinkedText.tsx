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
    <Text whole={text} {...look}>
      {splitAtLinks(text).map((part, index) =>
        part.kind === 'plain' ? (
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
