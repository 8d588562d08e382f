import { api, type Project } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, IconButton, PersonRow, QueryView, Screen, ScrollBody, Section } from '@/shared/components';
import { linkTo, openScreen, replaceScreen, type ScreenProps } from '@/shared/routes';
import { plural, shareLink, useActiveProfile, useApiMutation, useApiQuery } from '@/shared/services';
import { ProjectBody } from '../../components/ProjectBody';
import { confirmDeletion } from '../../services/confirmDeletion';
import { JobCard } from '../card/JobCard';

function draftRoleOf(project: Project | undefined): string | undefined {
  return project?.roles.find((role) => role.status === 'draft')?.id;
}

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactElement {
  const { projectId } = route.params;
  const query = useApiQuery(api.getProject, { params: { id: projectId } });
  const publish = useApiMutation(api.publishJob, {
    refresh: ['applications'],
    successMessage: 'Project published',
  });
  const remove = useApiMutation(api.deleteDraftProject, {
    successMessage: 'Draft deleted',
    // Back could lead to one of its roles.
    onSuccess: () => navigation.isFocused() && replaceScreen('MyJobs', { tab: 'posted' }),
  });
  const title = query.data?.title;
  const isPoster = useActiveProfile().id === query.data?.posterId;
  const draftId = draftRoleOf(query.data);
  const addRole = (
    <Button
      small
      variant="outline"
      icon="add"
      label="Add role"
      onPress={() => openScreen('JobForm', { projectId })}
    />
  );

  async function deleteAfterAsking(): Promise<void> {
    if (await confirmDeletion('Delete this project and its roles?'))
      remove.mutate({ params: { id: projectId } });
  }

  return (
    <Screen
      title="Project"
      actions={
        <>
          {title && !draftId && (
            <IconButton
              icon="md:share"
              label="Share"
              onPress={() => shareLink(linkTo('Project', { projectId }), title)}
            />
          )}
          {isPoster && (
            <IconButton
              icon="md:edit"
              label="Edit project"
              onPress={() => openScreen('JobForm', { editProjectId: projectId })}
            />
          )}
        </>
      }
      footer={
        draftId && (
          <>
            <Button variant="outline" label="Delete" loading={remove.isPending} onPress={deleteAfterAsking} />
            <Button
              grow
              label="Publish project"
              loading={publish.isPending}
              onPress={() => publish.mutate({ params: { id: draftId } })}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(project) => (
          <ScrollBody>
            <ProjectBody
              project={project}
              coverUrl={project.cover?.url}
              subtitle={draftId ? 'Draft' : plural(project.openRoles, 'open role')}
              byline={<PersonRow profile={project.poster} chevron />}
            />
            <Section title="Roles" action={isPoster && addRole}>
              {project.roles.map((role) => (
                <JobCard key={role.id} job={role} hidePoster hideProject />
              ))}
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
