import type { ProfileCard } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Box, Gradient, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { makeStyles, radius, size, space, typography, useTheme } from '@/styles';
import { holdsEveryWord } from '../services/fitting';

interface TileFrameProps {
  creator: ProfileCard;
  width: number;
  /** What a screen reader says of the work. */
  label: string;
  onPress: () => void;
  onMenu?: () => void;
  /** At the right of the strip, such as a heart. */
  trailing?: ReactNode;
  /** A `TileFace`, and anything laid over it. */
  children: ReactNode;
}

const AVATAR = 26;
const BEFORE_NAME = AVATAR + 16;

/** A rounded tile: the work above, untinted, and its creator on a plum strip below. */
export function TileFrame({
  creator,
  width,
  label,
  onPress,
  onMenu,
  trailing,
  children,
}: TileFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const nameWidth = width - BEFORE_NAME - (trailing ? size.target : space.sm);
  return (
    <Box style={styles.tile}>
      <Tappable label={label} onPress={onPress} onMenu={onMenu}>
        {children}
      </Tappable>
      <Gradient from={`${colors.orchid}30`} to={`${colors.orchid}00`} style={styles.strip}>
        <Tappable
          label={`${creator.displayName}'s profile`}
          onPress={() => openScreen('Profile', { profileId: creator.id })}
          style={[styles.creator, !trailing && styles.alone]}
        >
          <Box style={styles.ring}>
            <Avatar profile={creator} size={AVATAR} />
          </Box>
          <Text
            variant="detail"
            weight="semibold"
            color="onPicture"
            // One line ends in an ellipsis, where two would break a long name in the middle.
            numberOfLines={holdsEveryWord(creator.displayName, typography.detail.fontSize, nameWidth) ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {creator.displayName}
          </Text>
        </Tappable>
        {trailing}
      </Gradient>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.card },
  strip: { flexDirection: 'row', height: size.target, backgroundColor: colors.plum },
  creator: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 8 },
  alone: { paddingRight: space.sm },
  ring: { borderWidth: 1, borderRadius: radius.pill, borderColor: colors.orchid },
  name: { flex: 1, lineHeight: 14 },
}));
