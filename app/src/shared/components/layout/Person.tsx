import type { ProfileCard } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/styles';
import { openScreen } from '../../routes';
import { joinFacts } from '../../services';
import { Avatar } from '../basics/Avatar';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';
import { Card } from './Card';
import { Row, type RowProps } from './Row';

function openProfile(profile: ProfileCard): void {
  openScreen('Profile', { profileId: profile.id });
}

interface PersonRowProps extends Omit<RowProps, 'title' | 'icon' | 'leading' | 'onPress'> {
  profile: ProfileCard;
  /** Left out, it opens the profile. With null, the row cannot be pressed. */
  onPress?: (() => void) | null;
}

export function PersonRow({ profile, subtitle, onPress, ...row }: PersonRowProps): ReactElement {
  return (
    <Row
      {...row}
      title={profile.displayName}
      subtitle={subtitle ?? joinFacts(`@${profile.handle}`, profile.headline)}
      leading={<Avatar profile={profile} />}
      onPress={onPress === null ? undefined : (onPress ?? (() => openProfile(profile)))}
    />
  );
}

interface PersonCardProps {
  profile: ProfileCard;
  /** A quiet last line, such as "2 mutual connections". */
  note?: string | null;
  /** Left out, it opens the profile. */
  onPress?: () => void;
  /** Small buttons along the foot. */
  actions?: ReactNode;
  corner?: ReactNode;
  children?: ReactNode;
}

export function PersonCard({
  profile,
  note,
  onPress,
  actions,
  corner,
  children,
}: PersonCardProps): ReactElement {
  return (
    <Card onPress={onPress ?? (() => openProfile(profile))} footer={actions} corner={corner}>
      <Box style={[styles.identity, corner ? styles.besideCorner : null]}>
        <Avatar profile={profile} size="rail" />
        <Box style={styles.words}>
          <Text weight="bold" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {joinFacts(profile.headline ?? `@${profile.handle}`, profile.location)}
          </Text>
          {note ? (
            <Text variant="detail" color="secondary">
              {note}
            </Text>
          ) : null}
        </Box>
      </Box>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  besideCorner: { paddingRight: space.xl },
  words: { flex: 1, gap: 2 },
});
