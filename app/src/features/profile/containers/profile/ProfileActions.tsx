import type { Profile } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectButton } from '@/features/network';
import { Button, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { switchProfile } from '@/shared/services';

const PILL = { small: true, grow: true };

interface ProfileActionsProps {
  profile: Profile;
  onInvite: () => void;
  onSwitch: () => void;
}

export function ProfileActions({ profile, onInvite, onSwitch }: ProfileActionsProps): ReactElement {
  const { state } = profile.relationship;

  if (state === 'self') {
    return (
      <>
        <Button
          {...PILL}
          label="Edit"
          accessibilityLabel="Edit profile"
          onPress={() => openScreen('EditProfile')}
        />
        <Button {...PILL} variant="outline" label="Viewers" onPress={() => openScreen('Viewers')} />
        <Button {...PILL} variant="outline" label="Switch profile" onPress={onSwitch} />
      </>
    );
  }
  if (state === 'sibling') {
    return (
      <Button
        {...PILL}
        icon="swap-horizontal"
        label="Switch to this profile"
        onPress={() => switchProfile(profile.id)}
      />
    );
  }
  return (
    <>
      {state === 'incoming' && (
        <Text variant="small" weight="semibold" color="brand" align="center" style={styles.ownLine}>
          Wants to connect with you
        </Text>
      )}
      <ConnectButton {...PILL} profile={profile} relationship={profile.relationship} />
      <Button {...PILL} variant="outline" label="Invite to apply" onPress={onInvite} />
    </>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%' } });
