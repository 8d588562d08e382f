import { api } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, PagedList, Screen } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { usePagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { GoneNotice } from '../../components/GoneNotice';
import { PostSkeleton } from '../../components/PostSkeleton';
import { useMark } from '../../services/useMarks';
import { POST_UNAVAILABLE } from '../../services/wording';
import { PostCard } from '../card/PostCard';

function UnavailableSave({ postId, saved }: { postId: string; saved: boolean }): ReactElement | null {
  const [isSaved, setSaved] = useMark(postId, 'saved', saved);
  if (!isSaved) return null;
  return (
    <View style={styles.inset}>
      <GoneNotice text={POST_UNAVAILABLE}>
        <Button small variant="text" label="Unsave" onPress={() => setSaved(false)} />
      </GoneNotice>
    </View>
  );
}

export function SavedScreen(): ReactElement {
  const saved = usePagedQuery(api.listSaved);
  return (
    <Screen title="Saved">
      <PagedList
        query={saved}
        inset={0}
        skeleton={<PostSkeleton />}
        renderItem={(post) =>
          'unavailable' in post ? (
            <UnavailableSave postId={post.id} saved={post.saved} />
          ) : (
            <PostCard post={post} />
          )
        }
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Tap the bookmark on a post to keep it here. Only you see this page."
            action={{ label: 'Open Discovery', onPress: () => openScreen('Discovery') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.sm } });
