import { ART_TYPES, disciplineLabel, LIMITS, type Post } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { AttachmentsField } from '@/features/media';
import { ActingAsRow } from '@/features/switcher';
import {
  DraftNotice,
  FormScreen,
  FormSelect,
  FormText,
  QueryView,
  Screen,
  SubmitButton,
  useColumnWidth,
  type Choice,
} from '@/shared/components';
import { useLeave, type ScreenProps } from '@/shared/routes';
import { space } from '@/styles';
import { PostUnavailable } from '../../components/PostUnavailable';
import { SharedPostCard } from '../../components/SharedPostCard';
import { usePost } from '../../services/usePost';
import { TargetField } from './TargetField';
import { useComposer, type ComposerTask } from './useComposer';

const WORDS = {
  new: {
    title: 'New post',
    send: 'Publish',
    retry: 'Retry publishing',
    prompt: 'What are you working on? #tags help people find it.',
  },
  share: {
    title: 'Share post',
    send: 'Share',
    retry: 'Retry sharing',
    prompt: 'Add a few words, if you like',
  },
  edit: { title: 'Edit post', send: 'Save', retry: 'Retry saving', prompt: 'What are you working on?' },
};

interface FormProps extends ComposerTask {
  onDone: () => void;
}

function disciplineChoices(editing: Post | undefined): Choice[] {
  const values = new Set([...ART_TYPES, ...(editing?.discipline ? [editing.discipline] : [])]);
  return [
    { value: '', label: 'As on my profile' },
    ...[...values].map((value) => ({ value, label: disciplineLabel(value) })),
  ];
}

function ComposerForm({ onDone, ...task }: FormProps): ReactElement {
  const { editing, sharing } = task;
  const composer = useComposer(task, onDone);
  const { control, obstacle, isShare } = composer;
  const width = useColumnWidth(space.lg);
  const words = editing ? WORDS.edit : sharing ? WORDS.share : WORDS.new;

  return (
    <FormScreen
      title={words.title}
      footer={
        <SubmitButton
          obstacle={obstacle}
          label={composer.hasFailed ? words.retry : words.send}
          disabled={!composer.canSend}
          loading={composer.isSending}
          onPress={composer.send}
        />
      }
    >
      {!editing && <ActingAsRow label={sharing ? 'Sharing as' : 'Posting as'} />}
      <DraftNotice draft={composer.draft} />
      <FormText
        control={control}
        name="text"
        label="Text"
        placeholder={words.prompt}
        lines={isShare ? 2 : 5}
        max={LIMITS.postText}
      />
      {!isShare && <AttachmentsField label="Attachments" uploads={composer.uploads} describeWith="alt" />}
      {!editing && <TargetField control={control} />}
      {isShare ? (
        <SharedPostCard post={sharing ?? editing?.sharedPost ?? null} width={width} />
      ) : (
        <FormSelect
          control={control}
          name="discipline"
          label="Discipline"
          hint="Where it shows in Discovery"
          choices={disciplineChoices(editing)}
        />
      )}
    </FormScreen>
  );
}

function ComposerFor({
  postId,
  mode,
  onDone,
}: {
  postId: string;
  mode: 'edit' | 'share';
  onDone: () => void;
}): ReactElement {
  const query = usePost(postId);
  // Kept, so that a switch of profile, which asks for the post again, leaves the form in place.
  const [post, setPost] = useState(query.data);
  if (!post && query.data) setPost(query.data);
  if (post)
    return <ComposerForm {...(mode === 'edit' ? { editing: post } : { sharing: post })} onDone={onDone} />;
  return (
    <Screen title={WORDS[mode].title}>
      <QueryView query={query} missing={<PostUnavailable />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactElement {
  const { postId, sharePostId, groupId } = route.params ?? {};
  const onDone = useLeave();
  if (postId) return <ComposerFor mode="edit" postId={postId} onDone={onDone} />;
  if (sharePostId) return <ComposerFor mode="share" postId={sharePostId} onDone={onDone} />;
  return <ComposerForm groupId={groupId} onDone={onDone} />;
}
