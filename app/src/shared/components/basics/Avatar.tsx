import { pictureUrl, type ProfileCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { avatarSize, makeStyles, radius } from '@/styles';
import { Still } from './Still';
import { Text } from './Text';

const RING_AND_GAP = 4;

interface AvatarProps {
  /** A profile card, or anything else with a name and a picture. */
  profile: Pick<ProfileCard, 'displayName' | 'avatarUrl'>;
  size?: keyof typeof avatarSize | number;
  ring?: boolean;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

/** The initials lie under the picture, so they also show while it loads and if it fails. */
export function Avatar({ profile, size = 'row', ring = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const outer = typeof size === 'number' ? size : avatarSize[size];
  const inner = ring ? outer - 2 * RING_AND_GAP : outer;
  return (
    <View aria-hidden style={[styles.frame, ring && styles.ring, { width: outer, height: outer }]}>
      <View style={[styles.disc, { width: inner, height: inner }]}>
        <Text
          weight="semibold"
          color="brand"
          allowFontScaling={false}
          style={{ fontSize: inner * 0.38, lineHeight: inner * 0.5 }}
        >
          {initialsOf(profile.displayName)}
        </Text>
        {profile.avatarUrl && (
          <Still
            source={pictureUrl(profile.avatarUrl, PixelRatio.getPixelSizeForLayoutSize(inner))}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  ring: { borderWidth: 2, borderColor: colors.brand, backgroundColor: colors.page },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.brandSoft,
  },
}));
