import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

// Parameters travel in the URL, so each is a string.

export type TabParams = {
  Home: undefined;
  Discovery: undefined;
  Jobs: undefined;
  Notifications: undefined;
  Menu: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Onboarding: undefined;
  Settings: undefined;
  CreateBusinessProfile: undefined;

  /** `postId` edits that post. */
  Composer: { groupId?: string; postId?: string; sharePostId?: string } | undefined;
  PostDetail: { postId: string };
  PostLikers: { postId: string };
  Saved: undefined;
  Liked: undefined;

  Search:
    { q?: string; tab?: string; discipline?: string; location?: string; available?: string } | undefined;

  Profile: { profileId: string; tab?: string };
  /** `item` is the id of one of that section's items, or `new`. For `header`, it is the field to start at. */
  EditProfile: { section?: string; item?: string } | undefined;
  PortfolioProject: { projectId: string };
  Viewers: undefined;
  Network: { tab?: 'connections' | 'requests' | 'suggestions' } | undefined;
  Blocked: undefined;
  Reported: undefined;

  /** `jobId` edits that job; `projectId` adds a role to that project; `draftId` tells new postings apart. */
  JobForm:
    | { jobId?: string; projectId?: string; editProjectId?: string; copyJobId?: string; draftId?: string }
    | undefined;
  JobDetail: { jobId: string };
  Project: { projectId: string };
  MyJobs: { tab?: 'applied' | 'posted' } | undefined;
  SavedJobs: undefined;
  /** `yes` and `no` are question ids, joined with commas. */
  Applicants: { jobId: string; q?: string; status?: string; unseen?: string; yes?: string; no?: string };
  Application: { applicationId: string };

  Groups: undefined;
  GroupDetail: { groupId: string };
  CreateGroup: undefined;
  Inbox: undefined;
  Chat: { conversationId: string };
};

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenParams = TabParams & StackParams;
export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
  navigation: {
    setParams: (params: Partial<NonNullable<ScreenParams[Name]>>) => void;
    isFocused: () => boolean;
  };
}

/** What a feature adds to the app. */
export interface Feature {
  screens: { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };
  /** Sends a screen's first requests while the app is still starting, if it was started for that screen. */
  prefetch?: { [Name in ScreenName]?: () => void };
  /** Mounted for as long as someone is signed in, whichever screen shows. */
  Background?: ComponentType;
}
