import type { ReactElement } from 'react';
import { AppliedList } from '@/features/applications';
import { IconButton, Screen, Tabs } from '@/shared/components';
import { openScreen, type ScreenProps } from '@/shared/routes';
import { useActiveProfile } from '@/shared/services';
import { PostedList } from './PostedList';

const TABS = [
  { value: 'applied', label: 'Applied' },
  { value: 'posted', label: 'Posted' },
] as const;

export function MyJobsScreen({ route, navigation }: ScreenProps<'MyJobs'>): ReactElement {
  const isStudio = useActiveProfile().kind === 'business';
  const tab = route.params?.tab ?? (isStudio ? 'posted' : 'applied');
  return (
    <Screen
      title="My jobs"
      actions={
        tab === 'posted' && (
          <IconButton
            icon="md:add"
            label="Post job"
            background="brand"
            color="onBrand"
            onPress={() => openScreen('JobForm')}
          />
        )
      }
    >
      <Tabs tabs={TABS} value={tab} onChange={(next) => navigation.setParams({ tab: next })} />
      {tab === 'posted' ? <PostedList /> : <AppliedList />}
    </Screen>
  );
}
