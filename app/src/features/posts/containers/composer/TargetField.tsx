import { api, LIMITS } from '@creative-network/contract';
import { useEffect, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormSelect } from '@/shared/components';
import { useApiQuery, usePagedQuery } from '@/shared/services';
import type { ComposerValues } from './useComposer';

/** The feed, or one of the active profile's groups. */
export function TargetField({ control }: { control: Control<ComposerValues> }): ReactElement {
  const { items, hasMore, loadMore } = usePagedQuery(api.listGroups, {
    query: { show: 'joined', limit: LIMITS.pageSizeMax },
  });
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore]);

  // Offline the list may never load, but the group whose page opened this form is known.
  const chosenId = useWatch({ control, name: 'groupId' });
  const isUnlisted = chosenId !== '' && !items.some(({ id }) => id === chosenId);
  const unlisted = useApiQuery(api.getGroup, isUnlisted ? { params: { id: chosenId } } : null).data;

  const groups = (unlisted ? [unlisted, ...items] : items).map(({ id, name, privacy }) => ({
    value: id,
    label: privacy === 'private' ? `${name} (private)` : name,
  }));
  return (
    <FormSelect
      control={control}
      name="groupId"
      label="Post to"
      choices={[{ value: '', label: 'Feed' }, ...groups]}
    />
  );
}
