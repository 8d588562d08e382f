import { api, type ProfileSection } from '@creative-network/contract';
import { useState } from 'react';
import { confirm } from '@/shared/components';
import { activeProfileId, isolate, updateCached, useApiMutation } from '@/shared/services';
import { inOrderOf } from './order';

export const SECTION_ENDPOINTS = {
  portfolio: {
    add: api.addPortfolioProject,
    edit: api.editPortfolioProject,
    remove: api.deletePortfolioProject,
  },
  gallery: { add: api.addGalleryItem, edit: api.editGalleryItem, remove: api.deleteGalleryItem },
  experience: { add: api.addExperience, edit: api.editExperience, remove: api.deleteExperience },
  education: { add: api.addEducation, edit: api.editEducation, remove: api.deleteEducation },
  skills: { add: api.addSkill, edit: api.editSkill, remove: api.deleteSkill },
};

interface Item {
  id: string;
}

/** Shows a confirmed change at once, without waiting for the refresh that follows it. */
function updateSection(section: ProfileSection, change: (items: Item[]) => Item[]): void {
  updateCached(api.getProfileSections, (sections, { params }) =>
    params.id === activeProfileId() ? { ...sections, [section]: change(sections[section]) } : sections,
  );
}

export function showSaved(section: ProfileSection, saved: Item): void {
  updateSection(section, (items) =>
    items.some(({ id }) => id === saved.id)
      ? items.map((item) => (item.id === saved.id ? saved : item))
      : [...items, saved],
  );
}

/** Returns a function that asks, then deletes. */
export function useDeleteItem(
  section: ProfileSection,
  onDeleted?: () => void,
): (id: string, title: string) => Promise<void> {
  const remove = useApiMutation(SECTION_ENDPOINTS[section].remove, {
    successMessage: 'Deleted',
    onSuccess(_reply, { params }) {
      updateSection(section, (items) => items.filter(({ id }) => id !== params.id));
      onDeleted?.();
    },
  });
  return async (id, title) => {
    const isSure = await confirm({
      title: `Delete ${isolate(title)}?`,
      message: "It leaves your profile, and this can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) remove.mutate({ params: { id } });
  };
}

/** A dropped row stays where it was put while that is saved, and goes back if the server refuses. */
export function useReorder<Row extends Item>(
  section: ProfileSection,
  rows: Row[],
): [Row[], (rows: Row[]) => void] {
  const [unsaved, setUnsaved] = useState<string[] | null>(null);
  const settle = (ids: string[]): void => setUnsaved((latest) => (latest === ids ? null : latest));
  const reorder = useApiMutation(api.reorderSection, {
    onSuccess(_reply, { body: { ids } }) {
      updateSection(section, (items) => inOrderOf(ids, items));
      settle(ids);
    },
    onError(_error, { body: { ids } }) {
      settle(ids);
      return false;
    },
  });
  return [
    unsaved ? inOrderOf(unsaved, rows) : rows,
    (next) => {
      const ids = next.map(({ id }) => id);
      setUnsaved(ids);
      reorder.mutate({ body: { section, ids } });
    },
  ];
}
