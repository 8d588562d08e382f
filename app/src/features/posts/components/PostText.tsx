import { splitAtTags } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/shared/components';
import { openScreen } from '@/shared/routes';

/** Text whose #tags lead to Search. */
export function PostText({ text, ...look }: TextProps & { text: string }): ReactElement {
  return (
    <Text variant="small" whole={text} {...look}>
      {splitAtTags(text).map((part, index) =>
        part.isTag ? (
          <Text
            key={index}
            role="link"
            weight="semibold"
            color="brand"
            onPress={() => openScreen('Search', { q: part.text })}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
