import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components';
import { linkTo } from '@/shared/routes';
import { shareLink, useActiveProfile } from '@/shared/services';
import { space } from '@/styles';
import { useSuggestions } from '../../services/connections';
import { SuggestionCard } from '../SuggestionCard';

export function SuggestionsTab(): ReactElement {
  const me = useActiveProfile();
  return (
    <PagedList
      query={useSuggestions()}
      keyOf={({ profile }) => profile.id}
      header={<View style={styles.gap} />}
      renderItem={(suggestion) => <SuggestionCard suggestion={suggestion} />}
      empty={
        <EmptyState
          icon="compass-outline"
          title="Nobody new to suggest"
          message="Bring in the people you work with."
          action={{
            label: 'Share your profile',
            onPress: () => shareLink(linkTo('Profile', { profileId: me.id }), me.displayName),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ gap: { height: space.sm } });
