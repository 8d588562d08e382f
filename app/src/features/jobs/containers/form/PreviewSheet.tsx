import { api, type JobInput, type Media } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Viewer } from '@/features/media';
import { Button, PersonRow, Sheet, Text } from '@/shared/components';
import { plural, toDate, useActiveProfile, useApiQuery } from '@/shared/services';
import { makeStyles, space } from '@/styles';
import { JobBody, type JobContent } from '../../components/JobBody';
import { ProjectBody } from '../../components/ProjectBody';
import type { PostingValues } from './postingValues';
import type { PostingActions } from './usePostingForm';

function endOfDeviceDay(day: string): string {
  return new Date(toDate(day).setHours(24, 0, 0, 0)).toISOString();
}

/** The form states every field, so its checked input lacks only what the server would add. */
function contentOf(input: JobInput, references: Media[]): JobContent {
  return {
    ...(input as Omit<JobContent, 'status' | 'references' | 'closesAt'>),
    status: 'open',
    references,
    closesAt: input.deadline ? endOfDeviceDay(input.deadline) : null,
  };
}

interface PreviewSheetProps {
  actions: PostingActions;
  submitLabel: string;
  canKeepAsDraft: boolean;
}

export function PreviewSheet({ actions, submitLabel, canKeepAsDraft }: PreviewSheetProps): ReactElement {
  const styles = useStyles();
  const { previewed, saving, save } = actions;
  const { getValues } = useFormContext<PostingValues>();
  const poster = <PersonRow profile={useActiveProfile()} onPress={null} />;
  const project = previewed?.project;
  const coverId = project?.coverMediaId;
  const coverUrl = useApiQuery(api.getMedia, coverId ? { params: { id: coverId } } : null).data?.url;
  const referencesOf = (index: number): Media[] =>
    (getValues('roles')[index]?.references ?? []).flatMap(({ media }) => media ?? []);

  return (
    <Sheet
      visible={actions.isPreviewing}
      title="Preview"
      onClose={actions.closePreview}
      footer={
        <>
          {canKeepAsDraft && (
            <Button
              variant="outline"
              label="Save draft"
              loading={saving === 'draft'}
              disabled={saving === 'open'}
              onPress={() => save('draft')}
            />
          )}
          <Button
            grow
            label={submitLabel}
            loading={saving === 'open'}
            disabled={saving === 'draft'}
            onPress={() => save('open')}
          />
        </>
      }
    >
      <Text variant="small" color="secondary">
        This is what applicants will see.
      </Text>
      {project && (
        <ProjectBody
          project={project}
          coverUrl={coverUrl}
          subtitle={plural(previewed.roles.length, 'open role')}
          byline={poster}
        />
      )}
      {previewed?.roles.map((role, index) => (
        <View key={index} style={[styles.role, project && styles.ruled]}>
          <JobBody job={contentOf(role, referencesOf(index))} byline={!project && poster} />
        </View>
      ))}
      <Viewer />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  role: { gap: space.lg },
  ruled: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
