import { LIMITS } from '@creative-network/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { switchProfile, useActiveProfile, useProfiles, useUnread } from '@/shared/services';
import { space } from '@/styles';
import { ProfileChoice } from '../../components/ProfileChoice';

interface ProfileSwitcherSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** The screen under it stays as it is, also while a business profile is being created. */
export function ProfileSwitcherSheet({ visible, onClose }: ProfileSwitcherSheetProps): ReactElement {
  const profiles = useProfiles();
  const active = useActiveProfile();
  const unreadFor = useUnread();
  const hasRoom = profiles.filter(({ kind }) => kind === 'business').length < LIMITS.businessProfiles;
  const wantsNewProfile = useRef(false);

  // Leaving the screen also hides a sheet under this one, and iOS cannot dismiss two at once.
  function openFormIfWanted(): void {
    if (wantsNewProfile.current) openScreen('CreateBusinessProfile');
    wantsNewProfile.current = false;
  }

  return (
    <Sheet visible={visible} title="Switch profile" onClose={onClose} onClosed={openFormIfWanted}>
      <View style={styles.profiles}>
        {profiles.map((profile) => (
          <ProfileChoice
            key={profile.id}
            profile={profile}
            isActive={profile.id === active.id}
            unread={unreadFor(profile.id).notifications}
            onPress={() => {
              switchProfile(profile.id);
              onClose();
            }}
          />
        ))}
      </View>
      <Button
        label="Create business profile"
        variant="outline"
        icon="add"
        disabled={!hasRoom}
        onPress={() => {
          wantsNewProfile.current = true;
          onClose();
        }}
      />
      {!hasRoom && (
        <Text variant="small" color="secondary" align="center">
          {`An account can have at most ${LIMITS.businessProfiles} business profiles.`}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ profiles: { gap: space.xs } });
