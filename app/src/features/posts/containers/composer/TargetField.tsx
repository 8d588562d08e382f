import { api, LIMITS } from '@creative-network/contract';
import { useEffect, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormSelect } from '@/shared/components';
import { usePagedQuery } from '@/shared/services';
import type { ComposerValues } from './useComposer';

/** The feed, or one of the active profile's groups. */
export function TargetField({ control }: { control: Control<ComposerValues> }): ReactElement {
  const { items, hasMore, loadMore } = usePagedQuery(api.listGroups, {
    query: { show: 'joined', limit: LIMITS.pageSizeMax },
  });
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore]);

  const groups = items.map(({ id, name, privacy }) => ({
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
