import type { ScreenParams } from '@/shared/routes';
import { useDraftList } from '@/shared/services';

export type FormParams = NonNullable<ScreenParams['JobForm']>;

const PREFIX = 'job-form/';

/** A draft is named by the parameters that open its form, so that a list of drafts can open it again. */
export function draftName({ projectId, copyJobId, draftId }: FormParams): string {
  return PREFIX + JSON.stringify({ projectId, copyJobId, draftId });
}

export interface PostingDraft {
  params: FormParams;
  title: string;
  roles: number | null;
  discard: () => void;
}

/** The active profile's unfinished forms on this device. */
export function usePostingDrafts(): PostingDraft[] {
  return useDraftList<{ kind: string; title: string; roles: { title: string }[] }>(PREFIX).map(
    ({ name, value, discard }) => ({
      params: JSON.parse(name.slice(PREFIX.length)) as FormParams,
      title:
        (value.kind === 'project' ? value.title : value.roles[0]?.title)?.trim() || `Untitled ${value.kind}`,
      roles: value.kind === 'project' ? value.roles.length : null,
      discard,
    }),
  );
}
