import type { Profile, ProfileCard, ProfileSections } from '@creative-network/contract';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileProjects } from '@/features/jobs';
import { useRemoveConnection } from '@/features/network';
import { useSafety } from '@/features/safety';
import { Bone, PagedList, showMenu, Skeleton, Tabs, type ListHandle } from '@/shared/components';
import { linkTo, openScreen, useLeave } from '@/shared/routes';
import { refreshTopics, shareLink, type ApiQuery } from '@/shared/services';
import { radius, size, space } from '@/styles';
import { MissingHint } from '../../components/MissingHint';
import { ProfileHero } from '../../components/ProfileHero';
import { TopBar } from '../../components/TopBar';
import { stepsOf } from '../../services/completeness';
import { openingTab, tabsOf, type ProfileTab } from '../../services/tabs';
import { addTo, editDetails } from '../edit/destinations';
import { EmptyTab } from './EmptyTab';
import { useScrollStage } from './useScrollStage';
import { useTabContent } from './useTabContent';

interface ProfilePageProps {
  card: ProfileCard;
  profile: Profile | undefined;
  sections: ApiQuery<ProfileSections>;
  actions: ReactNode;
  chosenTab: string | undefined;
  onChooseTab: (tab: ProfileTab) => void;
}

export function ProfilePage({
  card,
  profile,
  sections,
  actions,
  chosenTab,
  onChooseTab,
}: ProfilePageProps): ReactElement {
  const list = useRef<ListHandle>(null);
  const { stage, tabsOffset, onHeroLayout, onScroll } = useScrollStage();
  const [tabsHeight, setTabsHeight] = useState<number>(size.control);
  const safety = useSafety({ kind: 'profile', id: card.id, owner: card }, useLeave());
  const removeConnection = useRemoveConnection();

  const tabs = tabsOf(card.kind, (profile?.counts.openJobs ?? 0) > 0);
  const tab =
    tabs.find(({ value }) => value === chosenTab)?.value ??
    (profile && sections.data && openingTab(profile, sections.data));
  const rows = useTabContent(card.id, tab, sections);
  const { state, connectionId } = profile?.relationship ?? {};
  const isSelf = state === 'self';

  function chooseTab(next: ProfileTab): void {
    onChooseTab(next);
    if (stage === 'pastTabs') list.current?.scrollToOffset({ offset: tabsOffset });
  }

  function openMenu(): void {
    showMenu(card.displayName, [
      state === 'connected' && connectionId
        ? {
            label: 'Remove connection',
            icon: 'person-remove-outline',
            onPress: () => removeConnection(connectionId, card),
          }
        : null,
      ...safety.actions,
    ]);
  }

  const share = () => shareLink(linkTo('Profile', { profileId: card.id }), card.displayName);
  const tabStrip = (
    <View onLayout={({ nativeEvent }) => setTabsHeight(nativeEvent.layout.height || size.control)}>
      <Tabs tabs={tabs} value={tab ?? 'portfolio'} onChange={chooseTab} />
    </View>
  );
  const header = (
    <View style={tab !== 'gallery' && styles.aboveRows}>
      <View onLayout={onHeroLayout}>
        <ProfileHero
          card={card}
          profile={profile}
          actions={actions}
          onOpenConnections={isSelf ? () => openScreen('Network') : undefined}
        />
        {isSelf && profile && sections.data && (
          <MissingHint
            steps={stepsOf(profile, sections.data)}
            onOpen={({ section, field }) => (section === 'header' ? editDetails(field) : addTo(section))}
          />
        )}
      </View>
      {stage === 'pastTabs' ? <View style={{ height: tabsHeight }} /> : tabStrip}
      {tab === 'jobs' && <ProfileProjects profileId={card.id} />}
    </View>
  );

  return (
    <>
      <TopBar
        title={stage === 'onCover' ? null : card.displayName}
        buttons={[
          { icon: 'md:ios-share', label: 'Share profile', onPress: share },
          ...(safety.actions.length > 0
            ? [{ icon: 'md:more-horiz', label: 'More', onPress: openMenu } as const]
            : []),
        ]}
      >
        {stage === 'pastTabs' && tabStrip}
      </TopBar>
      <PagedList
        ref={list}
        query={rows}
        inset={0}
        gap={0}
        header={header}
        renderItem={({ content }) => content}
        getItemType={() => tab}
        onScroll={onScroll}
        onRefresh={() => refreshTopics('profiles')}
        empty={<EmptyTab tab={tab ?? 'portfolio'} isSelf={isSelf} />}
        skeleton={
          <Skeleton>
            <Bone height={220} borderRadius={radius.tile} />
          </Skeleton>
        }
      />
      {safety.sheet}
    </>
  );
}

const styles = StyleSheet.create({ aboveRows: { paddingBottom: space.sm } });
