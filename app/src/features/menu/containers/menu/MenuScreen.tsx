import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileSwitcherSheet } from '@/features/switcher';
import { Button, PersonCard, Screen, ScrollBody, type IconName } from '@/shared/components';
import { openScreen, type ScreenName } from '@/shared/routes';
import { useActiveProfile, useUnread, useUnreadElsewhere } from '@/shared/services';
import { space } from '@/styles';
import { MenuTile } from '../../components/MenuTile';

const TILES = [
  { screen: 'Network', label: 'Network', icon: 'people-outline' },
  { screen: 'Groups', label: 'Groups', icon: 'albums-outline' },
  { screen: 'Saved', label: 'Saved', icon: 'bookmark-outline' },
  { screen: 'Liked', label: 'Liked', icon: 'heart-outline' },
  { screen: 'MyJobs', label: 'My jobs', icon: 'briefcase-outline' },
  { screen: 'Inbox', label: 'Inbox', icon: 'chatbubbles-outline' },
  { screen: 'Viewers', label: 'Viewers', icon: 'eye-outline' },
  { screen: 'Settings', label: 'Settings', icon: 'settings-outline' },
] as const satisfies { screen: ScreenName; label: string; icon: IconName }[];

export function MenuScreen(): ReactElement {
  const profile = useActiveProfile();
  const unreadFor = useUnread();
  const unreadElsewhere = useUnreadElsewhere();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <Screen title="Menu">
      <ScrollBody style={styles.page}>
        <PersonCard
          profile={profile}
          note={profile.kind === 'business' ? 'Business profile' : 'Personal profile'}
          actions={
            <>
              <Button
                small
                grow
                label="Profile"
                onPress={() => openScreen('Profile', { profileId: profile.id })}
              />
              <Button
                small
                grow
                variant="outline"
                label="Switch profile"
                badge={unreadElsewhere}
                onPress={() => setIsSwitching(true)}
              />
            </>
          }
        />
        <View style={styles.tiles}>
          {TILES.map(({ screen, ...tile }) => (
            <MenuTile
              key={screen}
              {...tile}
              unread={screen === 'Inbox' ? unreadFor(profile.id).messages : 0}
              onPress={() => openScreen(screen)}
            />
          ))}
        </View>
      </ScrollBody>
      <ProfileSwitcherSheet visible={isSwitching} onClose={() => setIsSwitching(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
