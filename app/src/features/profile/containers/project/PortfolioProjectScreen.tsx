import { api, type PortfolioPage } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Bone, Button, EmptyState, IconButton, QueryView, Screen, Skeleton } from '@/shared/components';
import { linkTo, openScreen, useLeave, type ScreenProps } from '@/shared/routes';
import { shareLink, updateCached, useActiveProfile, useApiMutation, useApiQuery } from '@/shared/services';
import { radius } from '@/styles';
import { useDeleteItem } from '../../services/sectionEdits';
import { editItem } from '../edit/destinations';
import { ProjectStory } from './ProjectStory';

function OwnerActions({ project: { id, postId } }: { project: PortfolioPage }): ReactElement {
  const post = useApiMutation(api.postPortfolioProject, {
    refresh: ['posts'],
    successMessage: 'Posted to your feed',
    onSuccess: (posted) =>
      updateCached(api.getPortfolioProject, (seen) => (seen.id === posted.id ? posted : seen)),
  });
  return (
    <>
      <Button label="Edit" variant="outline" onPress={() => editItem('portfolio', id)} />
      {postId ? (
        <Button grow label="View post" onPress={() => openScreen('PostDetail', { postId })} />
      ) : (
        <Button
          grow
          label="Post to feed"
          loading={post.isPending}
          onPress={() => post.mutate({ params: { id } })}
        />
      )}
    </>
  );
}

export function PortfolioProjectScreen({ route }: ScreenProps<'PortfolioProject'>): ReactElement {
  const { projectId } = route.params;
  const me = useActiveProfile();
  // Whether its post still exists can change on another screen.
  const query = useApiQuery(api.getPortfolioProject, { params: { id: projectId } }, { staleTime: 0 });
  const project = query.error?.code === 'not_found' ? undefined : query.data;
  const isOwn = project?.profileId === me.id;
  const deleteProject = useDeleteItem('portfolio', useLeave());

  return (
    <Screen
      title="Portfolio"
      actions={
        project && (
          <>
            {isOwn && (
              <IconButton
                icon="md:delete-outline"
                label="Delete project"
                onPress={() => deleteProject(projectId, project.title)}
              />
            )}
            <IconButton
              icon="md:ios-share"
              label="Share project"
              onPress={() => shareLink(linkTo('PortfolioProject', { projectId }), project.title)}
            />
          </>
        )
      }
      footer={isOwn && <OwnerActions project={project} />}
    >
      <QueryView
        query={query}
        missing={
          <EmptyState
            icon="eye-off-outline"
            title="This project is not available"
            action={{ label: 'Open Discovery', onPress: () => openScreen('Discovery') }}
          />
        }
        skeleton={
          <Skeleton>
            <Bone height={260} borderRadius={radius.tile} />
            <Bone width="60%" height={24} />
            <Bone height={60} />
          </Skeleton>
        }
      >
        {(loaded) => <ProjectStory project={loaded} />}
      </QueryView>
    </Screen>
  );
}
