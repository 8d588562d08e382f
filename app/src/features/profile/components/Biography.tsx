import { linkLabel } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@/shared/components';
import { openLink } from '@/shared/services';
import { size, space } from '@/styles';

const SHORT_LINES = 3;
/** About what three lines of a phone hold. */
const SHORT_LENGTH = 130;

interface BiographyProps {
  bio: string | null;
  links: string[];
  /** Left out, the text follows its own direction. */
  align: 'center' | undefined;
}

function Bio({ bio, align }: { bio: string; align: BiographyProps['align'] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isLong = bio.length > SHORT_LENGTH || bio.split('\n').length > SHORT_LINES;
  const text = (
    <Text
      variant="small"
      align={align}
      numberOfLines={isLong && !isOpen ? SHORT_LINES - 1 : undefined}
      style={align === 'center' && styles.roomForEllipsis}
    >
      {bio}
    </Text>
  );
  if (!isLong) return text;
  return (
    <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
      {text}
      <Text variant="small" weight="semibold" color="brand" align={align}>
        {isOpen ? 'Show less' : 'Read more'}
      </Text>
    </Tappable>
  );
}

export function Biography({ bio, links, align }: BiographyProps): ReactElement | null {
  if (!bio && links.length === 0) return null;
  return (
    <View>
      {bio ? <Bio bio={bio} align={align} /> : null}
      <View style={[styles.links, align === 'center' && styles.centred]}>
        {links.map((link) => (
          <Tappable key={link} role="link" onPress={() => openLink(link)} style={styles.link}>
            <Icon name="link-outline" size={16} color="brand" />
            <Text variant="small" weight="semibold" color="brand" numberOfLines={1} style={styles.address}>
              {linkLabel(link)}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser centres the last line first, and then adds the ellipsis to it.
  roomForEllipsis: { paddingHorizontal: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  centred: { justifyContent: 'center' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.target,
  },
  address: { flexShrink: 1 },
});
