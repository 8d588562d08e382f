import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ActingAsRow } from '@/features/switcher';
import { Button, Screen, ScrollBody, SegmentSwitch, Text } from '@/shared/components';
import { space } from '@/styles';
import type { FormParams } from '../../services/postingDrafts';
import { FaultScroller } from './FaultTarget';
import { PreviewSheet } from './PreviewSheet';
import { ProjectFields } from './ProjectFields';
import { RoleFields } from './RoleFields';
import { RoleList } from './RoleList';
import type { PostingActions, PostingFormState } from './usePostingForm';

const KINDS = [
  { value: 'job', label: 'One job' },
  { value: 'project', label: 'A project' },
] as const;

export function wordsFor({ jobId, editProjectId, projectId }: FormParams): { title: string; submit: string } {
  if (jobId ?? editProjectId) return { title: jobId ? 'Edit job' : 'Edit project', submit: 'Save changes' };
  return projectId ? { title: 'Add a role', submit: 'Add role' } : { title: 'Post a job', submit: 'Publish' };
}

interface PostingFormProps {
  form: PostingFormState;
  params: FormParams;
  actions: PostingActions;
  /** Goes above the fields. */
  notice?: ReactNode;
}

export function PostingForm({ form, params, actions, notice }: PostingFormProps): ReactElement {
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const roles = useFieldArray({ control, name: 'roles' });
  const [isCoverUploading, setIsCoverUploading] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isNew = !(params.jobId ?? params.editProjectId ?? params.projectId);
  const isWaiting = kind === 'project' && isCoverUploading;
  const words = wordsFor(params);

  function scrollTo(view: View): void {
    if (content.current) view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={isNew && kind === 'project' ? 'Post a project' : words.title}
        footer={
          <>
            {!params.editProjectId && (
              <Button variant="outline" label="Preview" disabled={isWaiting} onPress={actions.preview} />
            )}
            <Button
              grow
              label={words.submit}
              disabled={isWaiting}
              loading={actions.saving !== null}
              onPress={() => actions.save('open')}
            />
          </>
        }
      >
        <ScrollBody ref={scroller}>
          <FaultScroller value={{ fault: actions.fault, scrollTo }}>
            <View ref={content} style={styles.content}>
              <View style={styles.opening}>
                <ActingAsRow label="Posting as" locked={!isNew} />
                {notice}
                {isNew && (
                  <SegmentSwitch tabs={KINDS} value={kind} onChange={(next) => form.setValue('kind', next)} />
                )}
                {kind === 'job' && roles.fields.length > 1 && (
                  <Text variant="small" color="warning">
                    Only the first role will be posted. Choose A project to post them all.
                  </Text>
                )}
              </View>
              {kind === 'job' && <RoleFields key={roles.fields[0]?.id} index={0} standalone />}
              {kind === 'project' && <ProjectFields onCoverBusy={setIsCoverUploading} />}
              {kind === 'project' && isNew && (
                <RoleList
                  roles={roles}
                  openRole={actions.openRole}
                  onOpen={actions.setOpenRole}
                  onShown={actions.fault ? undefined : scrollTo}
                />
              )}
            </View>
          </FaultScroller>
        </ScrollBody>
        <PreviewSheet actions={actions} submitLabel={words.submit} canKeepAsDraft={isNew} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg }, opening: { gap: space.sm } });
