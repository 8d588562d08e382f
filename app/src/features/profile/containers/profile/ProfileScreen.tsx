import { api, type ProfileCard } from '@creative-network/contract';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { InviteToApplySheet } from '@/features/applications';
import { ProfileSwitcherSheet } from '@/features/switcher';
import { QueryView, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { afterDrawing, call, useActiveProfile, useIsOwnProfile } from '@/shared/services';
import { findLoadedCard, useProfile, useSections } from '../../services/queries';
import { ProfileActions } from './ProfileActions';
import { ProfilePage } from './ProfilePage';

/** Once for each opening. A switch of profile records nothing, or it would show which profiles share an account. */
function useRecordedView(id: string): void {
  const isOwn = useIsOwnProfile(id);
  useEffect(() => {
    if (isOwn) return;
    afterDrawing()
      .then(() => call(api.recordProfileView, { params: { id } }))
      // A view that cannot be recorded is not worth interrupting the visitor for.
      .catch(() => undefined);
  }, [id, isOwn]);
}

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { profileId, tab } = route.params;
  const me = useActiveProfile();
  const profile = useProfile(profileId);
  const sections = useSections(profileId);
  const loadedCard = useMemo(() => findLoadedCard(profileId), [profileId]);
  // Both sheets can switch profile, which reloads the page under them.
  const [invitee, setInvitee] = useState<ProfileCard>();
  const [isSwitching, setIsSwitching] = useState(false);
  useRecordedView(profileId);

  // Your own page follows you when you switch.
  const lastActiveId = useRef(me.id);
  useEffect(() => {
    if (lastActiveId.current !== me.id && lastActiveId.current === profileId) {
      navigation.setParams({ profileId: me.id, tab: undefined });
    }
    lastActiveId.current = me.id;
  }, [me.id, navigation, profileId]);

  const hasFailed = profile.error?.code === 'not_found' || (profile.isError && !profile.data);
  const card = hasFailed ? undefined : (profile.data ?? (profileId === me.id ? me : loadedCard));

  return (
    <Screen title={card?.displayName ?? 'Profile'} headerless={card !== undefined}>
      {card ? (
        <ProfilePage
          key={profileId}
          card={card}
          profile={profile.data}
          sections={sections}
          actions={
            profile.data && (
              <ProfileActions
                profile={profile.data}
                onInvite={() => setInvitee(card)}
                onSwitch={() => setIsSwitching(true)}
              />
            )
          }
          chosenTab={tab}
          onChooseTab={(chosen) => navigation.setParams({ tab: chosen })}
        />
      ) : (
        <QueryView query={profile}>{() => null}</QueryView>
      )}
      {invitee && <InviteToApplySheet profile={invitee} visible onClose={() => setInvitee(undefined)} />}
      <ProfileSwitcherSheet visible={isSwitching} onClose={() => setIsSwitching(false)} />
    </Screen>
  );
}
