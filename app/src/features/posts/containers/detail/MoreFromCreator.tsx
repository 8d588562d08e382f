import { api, type Post } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeMedia, MediaThumbnail, tileRatio } from '@/features/media';
import { Button, Section, Tappable } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useApiQuery } from '@/shared/services';
import { radius, space } from '@/styles';
import { coverOf } from '../../components/TileFace';
import { titleOf } from '../../services/wording';

const HEIGHT = 130;
const POSTS_CONSIDERED = 12;

/** The author's other recent work. It takes no room if there is none. */
export function MoreFromCreator({ post }: { post: Post }): ReactElement | null {
  const { authorId } = post;
  const recent = useApiQuery(api.listProfilePosts, {
    params: { id: authorId },
    query: { limit: POSTS_CONSIDERED },
  });
  const works = (recent.data?.items ?? []).flatMap(({ id, media }) => {
    const cover = coverOf(media);
    return cover && id !== post.id ? [{ postId: id, cover }] : [];
  });
  if (works.length === 0) return null;

  return (
    <Section
      title="More from this creator"
      style={styles.section}
      action={
        <Button
          small
          variant="text"
          label="View profile"
          onPress={() => openScreen('Profile', { profileId: authorId })}
        />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.works}
      >
        {works.map(({ postId, cover }) => (
          <Tappable
            key={postId}
            label={`${titleOf(post)}: ${describeMedia(cover)}`}
            onPress={() => openScreen('PostDetail', { postId })}
          >
            <MediaThumbnail
              media={cover}
              width={Math.round(HEIGHT * tileRatio(cover))}
              height={HEIGHT}
              style={styles.work}
            />
          </Tappable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, paddingHorizontal: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  rail: { marginHorizontal: -space.sm },
  works: { gap: space.xs, paddingHorizontal: space.sm },
  work: { borderRadius: radius.field },
});
