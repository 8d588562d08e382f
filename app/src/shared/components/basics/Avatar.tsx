import { pictureUrl, type ProfileCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { avatarSize, makeStyles, radius, sheetsBy } from '@/styles';
import { Box } from '../elements/Box';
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

const sized = sheetsBy((side: number) => ({
  square: { width: side, height: side },
  initials: { fontSize: side * 0.38, lineHeight: side * 0.5 },
}));

/** The initials lie under the picture, so they also show while it loads and if it fails. */
export function Avatar({ profile, size = 'row', ring = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const outer = typeof size === 'number' ? size : avatarSize[size];
  const inner = ring ? outer - 2 * RING_AND_GAP : outer;
  const disc = (
    <Box aria-hidden style={[styles.round, styles.disc, sized(inner).square]}>
      <Text weight="semibold" color="brand" allowFontScaling={false} style={sized(inner).initials}>
        {initialsOf(profile.displayName)}
      </Text>
      {profile.avatarUrl && (
        <Still
          source={pictureUrl(profile.avatarUrl, PixelRatio.getPixelSizeForLayoutSize(inner))}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Box>
  );
  return ring ? <Box style={[styles.round, styles.ring, sized(outer).square]}>{disc}</Box> : disc;
}

const useStyles = makeStyles(({ colors }) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  ring: { borderWidth: 2, borderColor: colors.brand, backgroundColor: colors.page },
  disc: { overflow: 'hidden', backgroundColor: colors.brandSoft },
}));
