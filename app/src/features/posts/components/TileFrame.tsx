import type { ProfileCard } from '@creative-network/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { makeStyles, radius, size, space, useTheme } from '@/styles';

export interface TileFrameProps {
  creator: ProfileCard;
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
const MENU_ACTIONS = [{ name: 'longpress', label: 'More options' }];

/** A rounded tile: the work above, untinted, and its creator on a plum strip below. */
export function TileFrame({
  creator,
  label,
  onPress,
  onMenu,
  trailing,
  children,
}: TileFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.tile}>
      <Tappable
        label={label}
        onPress={onPress}
        {...(onMenu && {
          onLongPress: () => onMenu(),
          accessibilityActions: MENU_ACTIONS,
          onAccessibilityAction: () => onMenu(),
        })}
      >
        {children}
      </Tappable>
      <LinearGradient colors={[`${colors.orchid}30`, `${colors.orchid}00`]} style={styles.strip}>
        <Tappable
          label={`${creator.displayName}'s profile`}
          onPress={() => openScreen('Profile', { profileId: creator.id })}
          style={[styles.creator, !trailing && styles.alone]}
        >
          <View style={styles.ring}>
            <Avatar profile={creator} size={AVATAR} />
          </View>
          <Text
            variant="detail"
            weight="semibold"
            color="onPicture"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {creator.displayName}
          </Text>
        </Tappable>
        {trailing}
      </LinearGradient>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.card },
  strip: { flexDirection: 'row', height: size.target, backgroundColor: colors.plum },
  creator: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 8 },
  alone: { paddingRight: space.sm },
  ring: { borderWidth: 1, borderRadius: radius.pill, borderColor: colors.orchid },
  name: { flex: 1, minWidth: 0, lineHeight: 14, textAlign: 'left' },
}));
