import { api, VIEWER_DAYS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, PagedList, PersonRow, Screen, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { formatDate, usePagedQuery } from '@/shared/services';
import { space } from '@/styles';

export function ViewersScreen(): ReactElement {
  const views = usePagedQuery(api.listProfileViews, {}, { staleTime: 0 });
  return (
    <Screen title="Viewers">
      <PagedList
        query={views}
        header={
          <Text variant="small" color="secondary" align="center" style={styles.span}>
            {`Who opened your profile in the last ${VIEWER_DAYS} days`}
          </Text>
        }
        renderItem={({ viewer, viewedAt }) => (
          <PersonRow profile={viewer} subtitle={viewer.headline} chevron>
            <Text variant="detail" weight="semibold" color="brand">
              {formatDate(viewedAt)}
            </Text>
          </PersonRow>
        )}
        empty={
          <EmptyState
            icon="eye-outline"
            title="No views yet"
            message="Work that you post reaches new people in Discovery."
            action={{ label: 'Post your work', onPress: () => openScreen('Composer') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ span: { paddingHorizontal: space.lg, paddingBottom: space.md } });
